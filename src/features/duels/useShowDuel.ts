import {useNavigation} from '@react-navigation/native';

/** Returns a function that replaces the duel's set-up scenes with the round's Duel tab. */
export function useShowDuel() {
  const navigation = useNavigation();
  return (roundId: string) =>
    navigation.reset({
      routes: [{name: 'Home'}, {name: 'Round', params: {roundId, tab: 'duel'}}],
    });
}
