import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {showToast} from 'components/Toast';
import {useIsSubscribed, useRefreshEntitlement} from 'features/subscription';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {useServices} from 'services';
import type {PlanId} from 'services/billing';

import {useOffer} from './useOffer';
import {usePurchase} from './usePurchase';

export function usePaywallViewModel({
  navigation,
  route,
}: SceneProps<'Paywall'>) {
  const {billing} = useServices();
  const {offer, reloadOffer} = useOffer();
  const purchaseFlow = usePurchase();
  const [selectedPlanId, selectPlan] = useState<PlanId>('yearly');
  const isSubscribed = useIsSubscribed();
  const isFocused = useIsFocused();
  const refreshEntitlement = useRefreshEntitlement();
  const nextRoute = route.params?.next;

  // The cached entitlement may have expired while the subscription renewed.
  useEffect(() => {
    void refreshEntitlement();
  }, [refreshEntitlement]);

  useEffect(() => {
    if (!isSubscribed || !isFocused) {
      return;
    }
    showToast(translate('subscription.unlocked'));
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }, [isSubscribed, isFocused, navigation, nextRoute]);

  const plans = offer.status === 'ready' ? offer.plans : [];
  return {
    ...purchaseFlow,
    offer,
    reloadOffer,
    selectedPlan: plans.find(plan => plan.id === selectedPlanId) ?? plans[0],
    selectPlan,
    storeName: translate(`subscription.stores.${billing.store}`),
    close: () => navigation.goBack(),
  };
}

export type PaywallViewModel = ReturnType<typeof usePaywallViewModel>;
