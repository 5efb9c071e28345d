import {deriveBets} from './bets';
import {settleMatch} from './money';
import {type CountedScoreCount, decideHole, scoreSide} from './sideScores';
import {allocateStrokes} from './strokes';
import type {
  DuelInput,
  ManualPress,
  MatchResult,
  MatchTerms,
  RoundInput,
  Side,
  SideInput,
} from './types';

function evaluateMatch(
  terms: MatchTerms,
  sides: Record<Side, SideInput>,
  countedScoreCount: CountedScoreCount,
  manualPresses: readonly ManualPress[],
): MatchResult {
  const {stakeCents, startingHole} = terms;
  const strokesByPlayer = allocateStrokes(
    [...sides.A.players, ...sides.B.players],
    terms.allowancePct,
    terms.holes,
  );
  const sideScores = {
    A: scoreSide(sides.A, strokesByPlayer, countedScoreCount),
    B: scoreSide(sides.B, strokesByPlayer, countedScoreCount),
  };
  const holeResults = sideScores.A.map((scoreA, index) =>
    decideHole(scoreA, sideScores.B[index] ?? null),
  );
  const bets = deriveBets(holeResults, terms, manualPresses);
  const playerIdsBySide = {
    A: sides.A.players.map(player => player.id),
    B: sides.B.players.map(player => player.id),
  };
  const {netCentsByPlayer, settlementLines} = settleMatch({
    bets,
    stakeCents,
    playerIdsBySide,
  });
  return {
    strokesByPlayer,
    sideScores,
    holeResults,
    bets,
    netCentsByPlayer,
    settlementLines,
    playerIdsBySide,
    stakeCents,
    startingHole,
  };
}

/** Derives a Singles or 4-Ball match from its inputs, from scratch. */
export function evaluateRound(round: RoundInput): MatchResult {
  const getSide = (side: Side): SideInput => ({
    players: round.players.filter(player => player.team === side),
    scores: round.scores,
  });
  return evaluateMatch(
    round,
    {A: getSide('A'), B: getSide('B')},
    1,
    round.manualPresses,
  );
}

/** Derives a duel from its inputs. Each side lists only the players in the duel. */
export function evaluateDuel(duel: DuelInput): MatchResult {
  return evaluateMatch(
    duel,
    {A: duel.sideA, B: duel.sideB},
    duel.format === 'aggregate2' ? 2 : 1,
    [],
  );
}
