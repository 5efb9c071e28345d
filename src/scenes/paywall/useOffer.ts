import {useQuery} from '@tanstack/react-query';

import {unwrapResponse, type Api} from 'data/api/client';
import {useDataLayer} from 'data/DataContext';
import {useServices} from 'services';
import type {BillingService, Plan} from 'services/billing';

export type UnavailableReason = 'store' | 'server' | 'notOnSale';

type Offer =
  | {status: 'loading'}
  | {status: 'unavailable'; reason: UnavailableReason}
  | {status: 'ready'; plans: Plan[]};

/** Asks the server too, so that nobody pays for a purchase that it cannot verify. */
async function fetchOffer(billing: BillingService, api: Api): Promise<Offer> {
  const [plans, storeList] = await Promise.all([
    billing.getPlans().catch(() => null),
    unwrapResponse(api.client.GET('/billing/stores')).catch(() => null),
  ]);
  if (!storeList) {
    return {status: 'unavailable', reason: 'server'};
  }
  if (!plans) {
    return {status: 'unavailable', reason: 'store'};
  }
  return plans.length > 0 && storeList.stores.includes(billing.store)
    ? {status: 'ready', plans}
    : {status: 'unavailable', reason: 'notOnSale'};
}

export function useOffer() {
  const {billing} = useServices();
  const {api} = useDataLayer();
  const {data, isFetching, refetch} = useQuery({
    queryKey: ['subscriptionOffer'],
    queryFn: () => fetchOffer(billing, api),
    // Prices and trial eligibility are read once per visit, and never from an earlier one.
    refetchOnMount: 'always',
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.data?.status === 'unavailable',
  });
  const offer: Offer = data && !isFetching ? data : {status: 'loading'};
  return {offer, reloadOffer: () => refetch()};
}
