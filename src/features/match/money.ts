import {match as strings} from 'i18n/en/match';
import {interpolate} from 'i18n/interpolate';

export const CENTS_PER_UNIT = 100;

// Constructing a NumberFormat costs far more than formatting with one.
const formatsByCurrency = new Map<string, Intl.NumberFormat>();

/** "$1,250". Stakes are whole currency units, so no amount has a fraction. */
export function formatMoney(cents: number, currency: string): string {
  let format = formatsByCurrency.get(currency);
  if (!format) {
    format = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
    formatsByCurrency.set(currency, format);
  }
  return format.format(cents / CENTS_PER_UNIT);
}

/** "+$20", "−$20" or "Even". */
export function formatNet(cents: number, currency: string): string {
  if (cents === 0) {
    return strings.even;
  }
  return `${cents > 0 ? '+' : '−'}${formatMoney(Math.abs(cents), currency)}`;
}

/** "4-Ball · $5 Nassau". */
export function formatTerms(round: {
  format: keyof typeof strings.formats;
  stakeCents: number;
  currency: string;
}): string {
  return interpolate(strings.terms, {
    format: strings.formats[round.format],
    stake: formatMoney(round.stakeCents, round.currency),
  });
}
