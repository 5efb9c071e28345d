import {StackActions, useNavigation} from '@react-navigation/native';

export function useReturnHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Home'));
}
