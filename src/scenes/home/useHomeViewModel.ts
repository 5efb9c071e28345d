import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  refreshRound,
  selectActiveRounds,
  selectPastRounds,
  type Round,
  type RoundSummary,
} from 'data/redux/rounds';
import {translate} from 'i18n';
import {getRoundRoute} from 'scenes/getRoundRoute';

export type OpenRound = (round: Pick<Round, 'id' | 'role'>) => void;

export type HomeItem = {key: string} & (
  | {kind: 'heading'; title: string}
  | {kind: 'active'; roundId: string}
  | {kind: 'past'; round: RoundSummary; isFirst: boolean; isLast: boolean}
);

/** The user's own rounds come before the ones they watch. */
function listActiveIds(rounds: Round[]): string[] {
  return [
    ...rounds.filter(round => round.role !== 'viewer'),
    ...rounds.filter(round => round.role === 'viewer'),
  ].map(round => round.id);
}

function addHeading(section: 'active' | 'past', items: HomeItem[]): HomeItem[] {
  const title = translate(`home.${section}`);
  return items.length > 0
    ? [{key: section, kind: 'heading', title}, ...items]
    : [];
}

function buildItems(activeIds: string[], pastRounds: RoundSummary[]) {
  return [
    ...addHeading(
      'active',
      activeIds.map(roundId => ({key: roundId, kind: 'active', roundId})),
    ),
    ...addHeading(
      'past',
      pastRounds.map((round, index) => ({
        key: round.id,
        kind: 'past',
        round,
        isFirst: index === 0,
        isLast: index === pastRounds.length - 1,
      })),
    ),
  ];
}

export function useHomeViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // Ids only: Home stays mounted under a round, and a score must not rebuild the list.
  const activeIds = useAppSelector(
    state => listActiveIds(selectActiveRounds(state)),
    shallowEqual,
  );
  const pastRounds = useAppSelector(selectPastRounds);

  useFocusEffect(
    useCallback(() => {
      // A failed refresh leaves the stored round on show, under the offline banner.
      void Promise.allSettled(activeIds.map(id => dispatch(refreshRound(id))));
    }, [dispatch, activeIds]),
  );

  const openRound = useCallback<OpenRound>(
    ({id, role}) => {
      const {name, params} = getRoundRoute(id, role);
      navigation.navigate(name, params);
    },
    [navigation],
  );

  return {
    items: useMemo(
      () => buildItems(activeIds, pastRounds),
      [activeIds, pastRounds],
    ),
    openRound,
  };
}
