import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import {isRefusal} from 'data/api/ApiError';
import {getErrorText} from 'data/api/errorText';
import type {Schemas} from 'data/api/types';
import {type Duel, joinDuel, selectDuelRoundId} from 'data/duels';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {listDuelPlayers, useLineup, useShowDuel} from 'features/duels';

import {listWarnings} from './listWarnings';

export type InvitationProps = {
  duel: Duel;
  /** The round to pick first. */
  roundId?: string;
  /** The duel may have changed or filled up since it was fetched. */
  onRefusal: () => void;
};

export function useInvitationViewModel({
  duel,
  roundId,
  onRefusal,
}: InvitationProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showDuel = useShowDuel();
  const lineup = useLineup(roundId, duel);
  const {round} = lineup;
  const creatorRoundId = useAppSelector(state =>
    selectDuelRoundId(state, duel.id),
  );
  const {code, courseName, holes, startingHole, revision} = duel;
  const sideSize = duel.sideA.players.length;
  const players = lineup.getPlayers(sideSize);
  const isLineupComplete = players.length === sideSize;

  const joining = useMutation({
    mutationFn: (body: Schemas['DuelJoin']) => dispatch(joinDuel(code, body)),
    onSuccess: (_, body) => showDuel(body.roundId),
    onError(error) {
      if (isRefusal(error)) {
        onRefusal();
      }
    },
  });

  return {
    lineup,
    /** Set only on the phone whose round created the duel. */
    showOwnDuel:
      creatorRoundId === undefined ? undefined : () => showDuel(creatorRoundId),
    sideSize,
    warnings: round ? listWarnings(duel, round) : [],
    /** Null until this group's side is complete, since the strokes depend on it. */
    duelPlayers: isLineupComplete
      ? listDuelPlayers(duel.sideA.players, players)
      : null,
    canJoin: isLineupComplete && Boolean(round?.code),
    isJoining: joining.isPending,
    error: joining.error ? getErrorText(joining.error) : undefined,
    linkRound(joiningRoundId: string) {
      const playerIds = players.map(player => player.id);
      joining.mutate({roundId: joiningRoundId, playerIds, revision});
    },
    startRound() {
      const playerCount = duel.format === 'bestBall2' ? null : sideSize;
      navigation.navigate('NewRound', {
        duel: {code, courseName, holes, startingHole, playerCount},
      });
    },
  };
}
