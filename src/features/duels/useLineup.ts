import {useState} from 'react';

import {type Duel, selectDuelsById} from 'data/duels';
import {useAppSelector} from 'data/redux/hooks';
import {type Round, selectActiveRounds} from 'data/redux/rounds';
import {canPlayDuel} from 'domain/nassau';
import {translate} from 'i18n';

export const PAIR_SIZE = 2;

/** `obstacle` says why the round cannot be picked. */
export type RoundOption = {round: Round; obstacle: string | null};

function findObstacle(
  round: Round,
  duelsById: Record<string, Duel>,
  duelToJoin: Duel | undefined,
): string | null {
  if (round.duel && duelsById[round.duel.id]?.status !== 'void') {
    const isCreator = round.duel.id === duelToJoin?.id;
    return translate(
      isCreator ? 'duels.lineup.ownDuel' : 'duels.lineup.inDuel',
    );
  }
  if (!duelToJoin) {
    return null;
  }
  const required = duelToJoin.sideA.players.length;
  const count = round.players.length;
  return canPlayDuel(duelToJoin.format, required, count)
    ? null
    : translate('duels.lineup.wrongSize', {required, count});
}

/** The choice of a hosted round, and of its pair, to create a duel or join `duelToJoin`. */
export function useLineup(preferredRoundId?: string, duelToJoin?: Duel) {
  const activeRounds = useAppSelector(selectActiveRounds);
  const duelsById = useAppSelector(selectDuelsById);
  const [pickedRoundId, setPickedRoundId] = useState<string>();
  const [pairsByRound, setPairsByRound] = useState<Record<string, string[]>>(
    {},
  );

  const options: RoundOption[] = activeRounds
    .filter(round => round.role === 'host')
    .map(round => ({
      round,
      obstacle: findObstacle(round, duelsById, duelToJoin),
    }));
  const eligibleRounds = options.flatMap(({round, obstacle}) =>
    obstacle ? [] : round,
  );
  const round =
    eligibleRounds.find(({id}) => id === (pickedRoundId ?? preferredRoundId)) ??
    eligibleRounds[0];
  const pairIds = round
    ? (pairsByRound[round.id] ??
      round.players.slice(0, PAIR_SIZE).map(({id}) => id))
    : [];

  return {
    options,
    round,
    selectRound: setPickedRoundId,
    pairIds,
    /** A third pick replaces the earlier of the two. */
    togglePlayer(playerId: string) {
      if (round) {
        const pair = pairIds.includes(playerId)
          ? pairIds.filter(id => id !== playerId)
          : [...pairIds, playerId].slice(-PAIR_SIZE);
        setPairsByRound({...pairsByRound, [round.id]: pair});
      }
    },
    /** Returns the players who would make up a side of `sideSize`. */
    getPlayers(sideSize: number) {
      const players = round?.players ?? [];
      return players.length > sideSize
        ? players.filter(({id}) => pairIds.includes(id))
        : players;
    },
  };
}

export type Lineup = ReturnType<typeof useLineup>;
