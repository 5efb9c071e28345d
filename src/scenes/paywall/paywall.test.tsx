import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {scriptBillingApi} from 'test/billingApi';
import {buildSnapshot, ROUND_ID} from 'test/factories';
import {failWithNetworkError, type FakeApi} from 'test/fakeApi';
import {createFakeBilling, type FakeBillingOptions} from 'test/fakeBilling';
import {pressButton} from 'test/pressButton';
import {renderScene} from 'test/renderScene';

const NEXT_ROUTE = {
  name: 'MomentRecorder',
  params: {roundId: ROUND_ID},
} as const;

async function renderPaywall(
  storeOptions: Partial<FakeBillingOptions> = {},
  scriptApi?: (fakeApi: FakeApi) => void,
) {
  const billing = createFakeBilling(storeOptions);
  const rendered = await renderScene(
    'Paywall',
    {next: NEXT_ROUTE},
    {
      rounds: [buildSnapshot()],
      services: {billing},
      prepare: dataLayer => {
        scriptBillingApi(dataLayer);
        scriptApi?.(dataLayer.fakeApi);
      },
    },
  );

  async function waitForNextRoute() {
    await waitFor(() =>
      expect(
        screen.getByRole('button', {name: 'Start recording'}),
      ).toBeEnabled(),
    );
    expect(rendered.navigation.getRootState()?.routes).toMatchObject([
      {name: 'Home'},
      NEXT_ROUTE,
    ]);
  }
  return {...rendered, billing, waitForNextRoute};
}

describe('the offer', () => {
  it('preselects the yearly plan, with its price and saving', async () => {
    await renderPaywall();

    const plan = await screen.findByRole('radio', {checked: true});

    expect(plan).toHaveTextContent('YearlySave 50%$29.99a year');
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderPaywall();

    fireEvent.press(await screen.findByRole('radio', {name: /Monthly/}));

    expect(
      screen.getByText(/^14 days free, then \$4.99 a month/),
    ).toBeOnTheScreen();
  });

  it('shows the trial to an eligible user', async () => {
    await renderPaywall();

    expect(await screen.findByText('First 14 days free')).toBeOnTheScreen();
  });

  it('does not mention the trial to a user who has had it', async () => {
    await renderPaywall({entitlement: 'expired'});

    await screen.findByRole('button', {name: 'Subscribe'});

    expect(screen.queryByText(/days free|trial/)).toBeNull();
  });

  it('shows a loading state while the store has not answered', async () => {
    await renderPaywall({availability: 'unresponsive'});

    expect(
      await screen.findByRole('button', {name: 'Loading plans'}),
    ).toBeBusy();
  });

  it('loads the plans on a retry after the store was unavailable', async () => {
    const {billing} = await renderPaywall({availability: 'unavailable'});
    await screen.findByText('Can’t reach the App Store');
    billing.configure({availability: 'available'});

    await pressButton('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it.each([
    ['is unreachable', failWithNetworkError, 'Can’t reach Two Down'],
    [
      'cannot verify this store',
      () => ({stores: ['google']}),
      'Not on sale right now',
    ],
  ])(
    'sells nothing when the server %s',
    async (_case, handler, expectedText) => {
      await renderPaywall({}, fakeApi =>
        fakeApi.on('GET /billing/stores', handler),
      );

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByRole('radio')).toBeNull();
    },
  );

  it.each(['Terms', 'Privacy'])('opens the server’s %s page', async name => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderPaywall();

    fireEvent.press(await screen.findByRole('link', {name}));

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      `https://twodown.test/${name.toLowerCase()}`,
    );
  });
});

describe('a purchase', () => {
  it('buys the selected plan and continues to the paid route', async () => {
    const {getState, waitForNextRoute} = await renderPaywall();
    fireEvent.press(await screen.findByRole('radio', {name: /Monthly/}));

    await pressButton('Start free trial');

    await waitForNextRoute();
    expect(getState().entitlement).toMatchObject({
      plan: 'monthly',
      trial: true,
    });
  });

  it('closes the Paywall when there is no paid route', async () => {
    const {navigation} = await renderScene('Paywall', undefined, {
      prepare: scriptBillingApi,
    });

    await pressButton('Start free trial');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Home'),
    );
  });

  it.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /didn’t go through/],
  ] as const)(
    'can be tried again after it is %s',
    async (purchaseOutcome, expectedText) => {
      await renderPaywall({purchaseOutcome});

      await pressButton('Start free trial');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(
        screen.getByRole('button', {name: 'Start free trial'}),
      ).toBeEnabled();
    },
  );

  it('cannot be repeated while it is pending', async () => {
    await renderPaywall({purchaseOutcome: 'pending'});

    await pressButton('Start free trial');

    expect(
      await screen.findByRole('button', {name: 'Waiting for approval'}),
    ).toBeDisabled();
  });

  it('is confirmed without a second charge after the server failed', async () => {
    const paywall = await renderPaywall({}, fakeApi =>
      fakeApi.on('POST /billing/purchases', failWithNetworkError),
    );
    const purchase = jest.spyOn(paywall.billing, 'purchase');
    await pressButton('Start free trial');
    await screen.findByText(/couldn’t confirm it yet/);
    scriptBillingApi(paywall);

    await pressButton('Confirm purchase');

    await paywall.waitForNextRoute();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('is not needed when the store has already renewed', async () => {
    const {waitForNextRoute} = await renderPaywall({entitlement: 'active'});

    await waitForNextRoute();
  });
});

describe('Restore', () => {
  it('links the subscription and continues to the paid route', async () => {
    const {waitForNextRoute} = await renderPaywall({
      entitlement: 'active',
      requiresRestore: true,
    });
    await screen.findByRole('button', {name: 'Subscribe'});

    await pressButton('Restore');

    await waitForNextRoute();
  });

  it.each(['none', 'expired'] as const)(
    'finds nothing when the entitlement is %s',
    async entitlement => {
      await renderPaywall({entitlement});

      await pressButton('Restore');

      expect(
        await screen.findByText(/No active subscription/),
      ).toBeOnTheScreen();
    },
  );

  it('reports a store failure', async () => {
    await renderPaywall({availability: 'unavailable'});

    await pressButton('Restore');

    expect(await screen.findByText(/Couldn’t restore/)).toBeOnTheScreen();
  });
});
