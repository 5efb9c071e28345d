import type {Duel} from 'data/duels';
import type {Round} from 'data/redux/rounds';
import {
  evaluateDuel,
  getDuelEarlyEnd,
  type Score,
  type Side,
} from 'domain/nassau';
import type {Match} from 'features/match';

export type DuelPhase = 'open' | 'live' | 'underReview' | 'finished' | 'void';

/** A duel as one of its groups sees it. */
export type DuelView = {
  duel: Duel;
  phase: DuelPhase;
  ownSide: Side;
  /** Null while the duel is open or void. */
  match: Match | null;
  /** Both groups' scores. */
  scores: Score[];
  isFinishedBySide: Record<Side, boolean>;
};

/** A loaded round, or the summary of a past one, which has no scores. */
type OwnRound = {players: readonly {id: string}[]} & Partial<
  Pick<Round, 'scores' | 'status'>
>;

export function getOtherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

/** Lists side A's players, then side B's, each with their side. */
export function listDuelPlayers<Player>(
  playersA: readonly Player[],
  playersB: readonly Player[],
): (Player & {team: Side})[] {
  return [
    ...playersA.map(player => ({...player, team: 'A' as const})),
    ...playersB.map(player => ({...player, team: 'B' as const})),
  ];
}

/**
 * Evaluates `duel` with this phone's own scores and finish on top of the
 * server's, so that it is right offline. A deleted round fixes both cards.
 */
export function toDuelView(duel: Duel, round: OwnRound): DuelView {
  const isSideA = duel.sideA.players.some(({id}) =>
    round.players.some(player => player.id === id),
  );
  const ownSide = isSideA ? 'A' : 'B';
  if (!duel.sideB || duel.status === 'void') {
    return {
      duel,
      phase: duel.sideB ? 'void' : 'open',
      ownSide,
      match: null,
      scores: [],
      isFinishedBySide: {A: false, B: false},
    };
  }

  const groups = {A: duel.sideA, B: duel.sideB};
  const isFixed = groups.A.isDeleted || groups.B.isDeleted;
  if (round.scores && !isFixed) {
    groups[ownSide] = {
      ...groups[ownSide],
      scores: round.scores,
      isFinished: round.status === 'finished',
    };
  }
  const isFinished = isFixed || (groups.A.isFinished && groups.B.isFinished);
  const unfinishedPhase = duel.settlement ? 'underReview' : 'live';
  const result = evaluateDuel({...duel, sideA: groups.A, sideB: groups.B});
  return {
    duel,
    phase: isFinished ? 'finished' : unfinishedPhase,
    ownSide,
    match: {
      result,
      players: listDuelPlayers(groups.A.players, groups.B.players),
      currency: duel.currency,
      isFinished,
      earlyEnd: isFinished ? getDuelEarlyEnd(result) : null,
    },
    scores: [...groups.A.scores, ...groups.B.scores],
    isFinishedBySide: {A: groups.A.isFinished, B: groups.B.isFinished},
  };
}
