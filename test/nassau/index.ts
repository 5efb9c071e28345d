import {
  type Bet,
  evaluateRound,
  type Hole,
  type MatchResult,
  type MatchTerms,
  type RoundInput,
  type Score,
} from 'domain/nassau';

import courseFile from './courses.json';

export const COURSES = courseFile.courses.map(course => ({
  name: course.name,
  holes: course.par.map((par, index): Hole => ({
    number: index + 1,
    par,
    strokeIndex: course.strokeIndex[index] ?? 0,
  })),
}));

export function buildTerms(overrides: Partial<MatchTerms> = {}): MatchTerms {
  return {
    stakeCents: 1000,
    autoPressMode: 'off',
    pressTrigger: 2,
    autoPressTotal: true,
    allowancePct: 100,
    startingHole: 1,
    holes: COURSES[0]?.holes ?? [],
    ...overrides,
  };
}

/** Builds one player's scores from hole 1: a gross, 'X' (picked up) or null (none). */
export function buildScores(
  playerId: string,
  card: readonly (number | 'X' | null)[],
): Score[] {
  return card.flatMap((entry, index) =>
    entry === null
      ? []
      : {
          playerId,
          hole: index + 1,
          gross: entry === 'X' ? null : entry,
          isPickedUp: entry === 'X',
        },
  );
}

/** Builds a card on which `side` wins its holes in `holeWinners`. */
export function buildCard(holeWinners: string, side: 'A' | 'B') {
  return [...holeWinners].map(winner => {
    if (winner === '.') {
      return null;
    }
    return winner === side ? 4 : 5;
  });
}

/**
 * Builds a scratch Singles round between players `a` and `b`. `holeWinners` has
 * one character per hole from hole 1: A, B, H (halved) or . (unscored).
 */
export function buildSingles(
  holeWinners: string,
  overrides: Partial<RoundInput> = {},
): RoundInput {
  return {
    ...buildTerms(),
    players: [
      {id: 'a', handicapIndex: 0, team: 'A'},
      {id: 'b', handicapIndex: 0, team: 'B'},
    ],
    scores: [
      ...buildScores('a', buildCard(holeWinners, 'A')),
      ...buildScores('b', buildCard(holeWinners, 'B')),
    ],
    manualPresses: [],
    ...overrides,
  };
}

/** Builds a 4-Ball round of `a1` and `a2` against `b1` and `b2`. */
export function buildFourBall(
  overrides: Partial<RoundInput> = {},
  handicapIndexes = [0, 0, 0, 0],
): RoundInput {
  return buildSingles('', {
    players: ['a1', 'a2', 'b1', 'b2'].map((id, index) => ({
      id,
      handicapIndex: handicapIndexes[index] ?? 0,
      team: index < 2 ? 'A' : 'B',
    })),
    ...overrides,
  });
}

export function evaluateSingles(
  holeWinners: string,
  overrides: Partial<RoundInput> = {},
): MatchResult {
  return evaluateRound(buildSingles(holeWinners, overrides));
}

export function getBet(result: MatchResult, key: string): Bet {
  const bet = result.bets.find(candidate => candidate.key === key);
  if (!bet) {
    throw new Error(`result has no bet with key ${key}`);
  }
  return bet;
}

export function getPressKeys(result: MatchResult): string[] {
  return result.bets.filter(bet => bet.kind === 'press').map(bet => bet.key);
}
