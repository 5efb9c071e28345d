import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';

import {isRefusal} from 'data/api/ApiError';
import {unwrapResponse} from 'data/api/client';
import {useDataLayer} from 'data/DataContext';
import {
  entitlementReceived,
  isEntitled,
  selectEntitlement,
  type Entitlement,
} from 'data/redux/entitlementSlice';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {useServices} from 'services';
import type {StoreEntitlement} from 'services/billing';

export function useIsSubscribed(): boolean {
  return useAppSelector(state => isEntitled(selectEntitlement(state)));
}

/**
 * Returns a function that has the server verify a store entitlement, and
 * caches the answer. Given null, it fetches what the server already holds.
 */
export function useSubmitEntitlement() {
  const {api, flushState} = useDataLayer();
  const dispatch = useAppDispatch();
  const {mutateAsync} = useMutation({
    // Requests in one scope run in order, so a slow answer cannot undo a purchase.
    scope: {id: 'entitlement'},
    mutationFn: (storeEntitlement: StoreEntitlement | null) =>
      unwrapResponse(
        storeEntitlement
          ? api.client.POST('/billing/purchases', {body: storeEntitlement})
          : api.client.GET('/billing/entitlement'),
      ),
    onSuccess(entitlement) {
      dispatch(entitlementReceived(entitlement));
      return flushState();
    },
  });
  return mutateAsync;
}

/**
 * Returns a function that updates the cache from the store and the server.
 * It resolves to null, and keeps the cache, when the server does not answer.
 */
export function useRefreshEntitlement(): () => Promise<Entitlement | null> {
  const {billing} = useServices();
  const {api} = useDataLayer();
  const submitEntitlement = useSubmitEntitlement();

  return useCallback(async () => {
    const storeEntitlement = await billing.getEntitlement().catch(() => null);
    try {
      if (!storeEntitlement && !(await api.isRegistered())) {
        return null;
      }
      return await submitEntitlement(storeEntitlement);
    } catch (error) {
      return storeEntitlement && isRefusal(error)
        ? submitEntitlement(null).catch(() => null)
        : null;
    }
  }, [api, billing, submitEntitlement]);
}
