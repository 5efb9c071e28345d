import {getCurrencies} from 'react-native-localize';

import {translate} from 'i18n';

const LISTED_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'CAD',
  'AUD',
  'NZD',
  'JPY',
  'KRW',
  'ZAR',
  'SEK',
  'NOK',
  'DKK',
  'CHF',
  'MXN',
  'INR',
  'SGD',
  'THB',
  'AED',
] as const;

export function getLocaleCurrency(): string {
  return getCurrencies()[0] ?? 'USD';
}

/** The common currencies, led by the locale's and including `selectedCurrency`. */
export function listCurrencies(selectedCurrency: string): string[] {
  return [
    ...new Set([getLocaleCurrency(), ...LISTED_CURRENCIES, selectedCurrency]),
  ];
}

/** The currency's name, or its ISO code when it is not listed. */
export function getCurrencyName(currency: string): string {
  const listedCurrency = LISTED_CURRENCIES.find(code => code === currency);
  return listedCurrency
    ? translate(`setup.currencies.${listedCurrency}`)
    : currency;
}
