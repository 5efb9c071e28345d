import {useEffect} from 'react';

import {useDataLayer} from 'data/DataContext';
import {useServices} from 'services';

import {useRefreshEntitlement} from './useEntitlement';

/** Refreshes the entitlement at launch, on each resync and on a store event. */
export function EntitlementSync() {
  const {billing} = useServices();
  const {subscribeToResync} = useDataLayer();
  const refreshEntitlement = useRefreshEntitlement();

  useEffect(() => {
    void refreshEntitlement();
    const unsubscribeFunctions = [
      subscribeToResync(refreshEntitlement),
      billing.onEntitlementChange(refreshEntitlement),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [billing, refreshEntitlement, subscribeToResync]);

  return null;
}
