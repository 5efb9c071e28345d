import type {
  ChatMessage,
  RoundScore,
  RoundSnapshot,
  Role,
} from 'data/api/types';
import {buildUnsyncedRound} from 'data/redux/rounds/record';
import type {RoundSetup} from 'data/redux/rounds/types';
import type {Score} from 'domain/nassau';

import {buildCard, buildScores, buildTerms} from './nassau';

const TIMESTAMP = '2026-06-06T14:00:00.000Z';

/** Builds a valid, recognisable UUID. */
export function buildUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const ROUND_ID = buildUuid(100);
export const ROUND_CODE = 'K7M2QX';
export const ALEX = {
  id: buildUuid(1),
  name: 'Alex',
  handicapIndex: 0,
  team: 'A',
} as const;
export const SAM = {
  id: buildUuid(2),
  name: 'Sam',
  handicapIndex: 0,
  team: 'B',
} as const;
export const JORDAN = {
  id: buildUuid(3),
  name: 'Jordan',
  handicapIndex: 0,
  team: 'A',
} as const;
export const CASEY = {
  id: buildUuid(4),
  name: 'Casey',
  handicapIndex: 0,
  team: 'B',
} as const;

/** Overrides that turn a built round into Alex and Jordan against Sam and Casey. */
export const FOUR_BALL = {
  format: 'fourball',
  allowancePct: 90,
  players: [ALEX, JORDAN, SAM, CASEY],
} satisfies Partial<RoundSetup>;

/** Builds scratch Singles for $10: Alex, the host, against Sam. Auto-press is off. */
export function buildRoundSetup(
  overrides: Partial<RoundSetup> = {},
): RoundSetup {
  const terms = buildTerms();
  return {
    ...terms,
    holes: [...terms.holes],
    courseName: 'Guyan',
    format: 'singles',
    currency: 'USD',
    playersMayScore: false,
    joinRole: 'player',
    players: [ALEX, SAM],
    hostPlayerId: (overrides.players?.[0] ?? ALEX).id,
    ...overrides,
  };
}

export function buildRoundScore(
  overrides: Partial<RoundScore> = {},
): RoundScore {
  return {
    playerId: ALEX.id,
    hole: 1,
    gross: 4,
    isPickedUp: false,
    updatedAt: TIMESTAMP,
    operationId: buildUuid(200),
    enteredByName: ALEX.name,
    ...overrides,
  };
}

/** Builds a card from one character per hole: A, B, H (halved) or . (unscored). */
export function buildCardScores(
  holeWinners: string,
  players: readonly {id: string; team: 'A' | 'B'}[] = [ALEX, SAM],
): Score[] {
  return players.flatMap(({id, team}) =>
    buildScores(id, buildCard(holeWinners, team)),
  );
}

type SnapshotOverrides = Partial<Omit<RoundSnapshot, 'players' | 'scores'>> & {
  players?: RoundSetup['players'];
  scores?: Partial<RoundScore>[];
  /** Fills in `scores`; see `buildCardScores`. */
  holeWinners?: string;
  /** Fills in `membership`. A `player` has claimed Sam. */
  role?: Role;
};

/** Builds the server's snapshot of `buildRoundSetup()`, as its host gets it. */
export function buildSnapshot({
  players = [ALEX, SAM],
  holeWinners = '',
  scores = buildCardScores(holeWinners, players),
  role = 'host',
  ...overrides
}: SnapshotOverrides = {}): RoundSnapshot {
  const createdAt = new Date().toISOString();
  const setup = buildRoundSetup({players});
  const round = buildUnsyncedRound({...setup, id: ROUND_ID, createdAt});
  const membership =
    role === 'host'
      ? round.membership
      : {
          id: buildUuid(300),
          displayName: role === 'player' ? SAM.name : 'Riley',
          role,
          playerId: role === 'player' ? SAM.id : null,
          isMuted: false,
          canScore: role === 'player' && Boolean(overrides.playersMayScore),
          joinedAt: createdAt,
        };
  return {
    ...round,
    code: ROUND_CODE,
    revision: 1,
    scores: scores.map(buildRoundScore),
    cardUpdatedAt: scores.length > 0 ? createdAt : null,
    membership,
    viewerCount: 0,
    ...overrides,
  };
}

export function buildChatMessage(
  overrides: Partial<ChatMessage> = {},
): ChatMessage {
  const sequence = overrides.sequence ?? 2;
  return {
    id: buildUuid(1000 + sequence),
    sequence,
    authorId: buildUuid(301),
    authorName: 'Morgan',
    isFromHost: false,
    text: `Message ${sequence}`,
    isRemoved: false,
    sentAt: TIMESTAMP,
    ...overrides,
  };
}
