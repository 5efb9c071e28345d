import {randomInt} from 'node:crypto';
import {EventEmitter} from 'node:events';

import type {
  ChatMessage,
  Member,
  RoundScore,
  RoundSnapshot,
  Schemas,
} from 'data/api/types';

const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;

export type Device = {id: string; hardwareId: string};

export type StoredMember = Omit<Member, 'isMuted'> & {device: Device};

export type StoredScore = Schemas['ScoreInput'] & {enteredBy: string};

export type StoredRound = Omit<
  RoundSnapshot,
  'players' | 'scores' | 'lateScores' | 'membership' | 'viewerCount'
> & {
  players: Schemas['PlayerInput'][];
  /** Every accepted edit; the latest of each cell stands. */
  scoreEdits: StoredScore[];
  lateScores: StoredScore[];
  members: StoredMember[];
  mutedHardwareIds: Set<string>;
  appliedOperationIds: Set<string>;
  /** Oldest first. */
  messages: ChatMessage[];
};

type Hooks = {
  /** The round's scores, terms or status changed. */
  roundChanged: [round: StoredRound];
  roundDeleting: [round: StoredRound];
  memberDeleting: [round: StoredRound, member: StoredMember];
};

export function createState() {
  return {
    devicesByToken: new Map<string, Device>(),
    rounds: new Map<string, StoredRound>(),
    deletedRoundIds: new Set<string>(),
    assignedCodes: new Set<string>(),
    /** The round or duel behind each code that has a socket. */
    channels: new Map<string, {revision: number}>(),
    viewerCounts: new Map<string, number>(),
    /** Socket frames. The event name is the channel's code. */
    events: new EventEmitter().setMaxListeners(0),
    hooks: new EventEmitter<Hooks>(),
    /** For each kind of content, whether a round has the item with an id. */
    contentFinders: new Map<
      Schemas['ReportCreate']['targetType'],
      (round: StoredRound, id: string) => boolean
    >(),
  };
}

export type State = ReturnType<typeof createState>;

export function getTimestamp(): string {
  return new Date().toISOString();
}

/** Returns a code that no round or duel has had. */
export function assignCode({assignedCodes}: State): string {
  let code: string;
  do {
    code = Array.from(
      {length: CODE_LENGTH},
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join('');
  } while (assignedCodes.has(code));
  assignedCodes.add(code);
  return code;
}

export function normalizeCode(typedCode: string): string {
  return typedCode.replace(/[\s-]/g, '').toUpperCase();
}

/** Raises the revision of a round or duel, and sends `event` with it. */
export function publishWrite(
  state: State,
  channel: {code: string; revision: number},
  event: {type: string} & Record<string, unknown>,
): void {
  channel.revision += 1;
  state.events.emit(channel.code, {...event, revision: channel.revision});
}

export function publishState(
  state: State,
  round: StoredRound,
  reason: Schemas['StateEvent']['reason'],
  joinedName: string | null = null,
): void {
  publishWrite(state, round, {type: 'state', reason, joinedName});
}

export function publishViewerCount(
  state: State,
  code: string,
  joinedName: string | null = null,
): void {
  state.events.emit(code, {
    type: 'viewers',
    revision: state.channels.get(code)?.revision ?? 0,
    viewerCount: state.viewerCounts.get(code) ?? 0,
    joinedName,
  });
}

export function toScore(round: StoredRound, {enteredBy, ...score}: StoredScore): RoundScore {
  const member = round.members.find(({id}) => id === enteredBy);
  return {...score, enteredByName: member?.displayName ?? null};
}
