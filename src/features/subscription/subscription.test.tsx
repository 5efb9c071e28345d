import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking, Text} from 'react-native';

import type {Entitlement} from 'data/redux/entitlementSlice';
import type {BillingService} from 'services/billing';
import {
  buildEntitlement,
  cacheEntitlement,
  scriptBillingApi,
} from 'test/billingApi';
import {buildErrorResponse, failWithNetworkError} from 'test/fakeApi';
import {createFakeBilling} from 'test/fakeBilling';
import {renderElement, type RenderOptions} from 'test/renderScene';

import {EntitlementSync, PlanSection, useIsSubscribed} from '.';

function SubscriptionState() {
  return <Text>{useIsSubscribed() ? 'subscribed' : 'not subscribed'}</Text>;
}

function renderSync(
  billing: BillingService,
  prepare: RenderOptions['prepare'],
) {
  return renderElement(
    <>
      <EntitlementSync />
      <SubscriptionState />
    </>,
    {services: {billing}, prepare},
  );
}

describe('EntitlementSync', () => {
  it('links the store account’s subscription at launch', async () => {
    await renderSync(
      createFakeBilling({entitlement: 'active'}),
      scriptBillingApi,
    );

    expect(await screen.findByText('subscribed')).toBeOnTheScreen();
  });

  it('links a subscription that the store reports later', async () => {
    const billing = createFakeBilling();
    await renderSync(billing, scriptBillingApi);

    await act(async () => billing.configure({entitlement: 'trial'}));

    expect(await screen.findByText('subscribed')).toBeOnTheScreen();
  });

  it('drops a cached entitlement that the server has ended', async () => {
    await renderSync(createFakeBilling(), dataLayer => {
      scriptBillingApi(dataLayer);
      cacheEntitlement(dataLayer);
    });

    expect(await screen.findByText('not subscribed')).toBeOnTheScreen();
  });

  it('keeps the cached entitlement with no connection', async () => {
    const {fakeApi} = await renderSync(
      createFakeBilling({availability: 'unavailable'}),
      dataLayer => {
        dataLayer.fakeApi.on('GET /billing/entitlement', failWithNetworkError);
        cacheEntitlement(dataLayer);
      },
    );

    await waitFor(() => expect(fakeApi.requests).toHaveLength(1));
    expect(screen.getByText('subscribed')).toBeOnTheScreen();
  });

  it('does not use a cached entitlement past expiresAt', async () => {
    await renderSync(createFakeBilling(), dataLayer =>
      cacheEntitlement(dataLayer, {expiresAt: '2020-01-01T00:00:00.000Z'}),
    );

    expect(await screen.findByText('not subscribed')).toBeOnTheScreen();
  });

  it('retries on a return to the network', async () => {
    const dataLayer = await renderSync(
      createFakeBilling({entitlement: 'active'}),
      ({fakeApi}) =>
        fakeApi.on('POST /billing/purchases', failWithNetworkError),
    );
    await waitFor(() => expect(dataLayer.fakeApi.requests).toHaveLength(1));
    scriptBillingApi(dataLayer);

    await act(async () => dataLayer.resync());

    expect(await screen.findByText('subscribed')).toBeOnTheScreen();
  });

  it('uses the server’s record when it refuses the store’s proof', async () => {
    await renderSync(
      createFakeBilling({entitlement: 'active'}),
      ({fakeApi}) => {
        fakeApi.on('POST /billing/purchases', () =>
          buildErrorResponse(422, 'invalid_purchase'),
        );
        fakeApi.on('GET /billing/entitlement', () => buildEntitlement());
      },
    );

    expect(await screen.findByText('subscribed')).toBeOnTheScreen();
  });
});

describe('PlanSection', () => {
  function renderSection(overrides: Partial<Entitlement>) {
    return renderElement(<PlanSection />, {
      prepare: dataLayer => cacheEntitlement(dataLayer, overrides),
    });
  }

  it('offers the plans to a user who has never subscribed', async () => {
    await renderElement(<PlanSection />);

    expect(screen.getByRole('button', {name: 'See plans'})).toBeOnTheScreen();
    expect(screen.queryByText('Manage or cancel')).toBeNull();
  });

  it.each<[Partial<Entitlement>, string]>([
    [{}, 'Renews Mar 15, 2099'],
    [{trial: true}, 'Free until Mar 15, 2099'],
    [{willRenew: false}, 'Ends Mar 15, 2099'],
    [{willRenew: null}, 'Paid through Mar 15, 2099'],
    [{active: false}, 'Your subscription has ended'],
  ])('describes %j as "%s"', async (overrides, expectedText) => {
    await renderSection(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to the store that sold the subscription', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderSection({store: 'google'});

    fireEvent.press(screen.getByRole('button', {name: /Manage or cancel/}));

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});
