import {useNavigation} from '@react-navigation/native';

import {isEntitled, selectEntitlement} from 'data/redux/entitlementSlice';
import {useAppSelector} from 'data/redux/hooks';

type PaywallParams = NonNullable<ReactNavigation.RootParamList['Paywall']>;
type PaidRoute = NonNullable<PaywallParams['next']>;

/** Returns a function that opens a paid route, through the Paywall when not subscribed. */
export function useOpenPaidRoute(): (route: PaidRoute) => void {
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  return route => {
    if (isEntitled(entitlement)) {
      navigation.navigate(route.name, route.params);
    } else {
      navigation.navigate('Paywall', {next: route});
    }
  };
}
