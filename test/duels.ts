import type {Duel, DuelGroup, LinkedDuel} from 'data/duels/types';

import {ALEX, buildSnapshot, buildUuid, SAM} from './factories';
import {buildScores, buildTerms} from './nassau';

export const DUEL_LINK = {
  id: buildUuid(400),
  code: 'D4EL77',
  side: 'A',
} as const;
export const PRIYA = {id: buildUuid(11), name: 'Priya', handicapIndex: 0};
export const LEE = {id: buildUuid(12), name: 'Lee', handicapIndex: 0};

type GroupOverrides = Partial<DuelGroup> & {
  /** Every player's gross from hole 1. */
  card?: (number | 'X' | null)[];
};

export function buildGroup(
  players: DuelGroup['players'],
  {card = [], ...overrides}: GroupOverrides = {},
): DuelGroup {
  return {
    players: players.map(({id, name, handicapIndex}) => ({
      id,
      name,
      handicapIndex,
    })),
    scores: players.flatMap(({id}) => buildScores(id, card)),
    roundRevision: 1,
    isFinished: false,
    isDeleted: false,
    ...overrides,
  };
}

type DuelOverrides = Partial<Omit<Duel, 'sideA' | 'sideB'>> & {
  sideA?: GroupOverrides;
  sideB?: GroupOverrides;
};

/** Builds a $10 Two-man Best Ball of Alex and Sam against Priya and Lee. */
export function buildDuel({
  sideA,
  sideB,
  ...overrides
}: DuelOverrides = {}): LinkedDuel {
  const terms = buildTerms();
  return {
    ...terms,
    holes: [...terms.holes],
    id: DUEL_LINK.id,
    code: DUEL_LINK.code,
    status: 'linked',
    revision: 2,
    format: 'bestBall2',
    courseName: 'Guyan',
    currency: 'USD',
    createdAt: new Date().toISOString(),
    settlement: null,
    sideA: buildGroup([ALEX, SAM], sideA),
    sideB: buildGroup([PRIYA, LEE], sideB),
    ...overrides,
  };
}

/** Builds a duel that Alex and Sam have created. */
export function buildOpenDuel(overrides: DuelOverrides = {}): Duel {
  return {
    ...buildDuel({status: 'open', revision: 1, ...overrides}),
    sideB: null,
  };
}

/** Builds a duel that Priya and Lee have created, for Alex's round to join. */
export function buildInvitation(overrides: Partial<Duel> = {}): Duel {
  return {...buildOpenDuel(), sideA: buildGroup([PRIYA, LEE]), ...overrides};
}

/** Builds Alex's round as side A of the duel. */
export function buildDuelRound(
  overrides: Parameters<typeof buildSnapshot>[0] = {},
) {
  return buildSnapshot({duel: DUEL_LINK, ...overrides});
}
