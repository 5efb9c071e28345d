import {StackActions, useNavigation} from '@react-navigation/native';

import {useAppDispatch} from 'data/redux/hooks';
import {reopenRound, useRoundSync} from 'data/redux/rounds';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {useShareResult} from 'features/sharing/useShareResult';
import {getRoundRoute} from 'scenes/getRoundRoute';

export function useSettlementViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {round, match} = useLoadedRound();
  const share = useShareResult(match);
  const roundId = round.id;
  useRoundSync(roundId);

  /** Pops back to the round, or replaces this scene when it was opened from Home. */
  function showRound(hole?: number) {
    const {name, params} = getRoundRoute(roundId, round.role);
    navigation.dispatch(StackActions.popTo(name, {...params, hole}));
  }

  return {
    round,
    match,
    ...share,
    showRound,
    reopenHole(hole: number) {
      dispatch(reopenRound(roundId));
      showRound(hole);
    },
    startRematch: () =>
      navigation.navigate('NewRound', {rematchRoundId: roundId}),
  };
}
