import {replaceEqualDeep} from '@tanstack/react-query';

import type {RoundScore, RoundSnapshot, Schemas} from 'data/api/types';
import {replaceScore} from 'data/sync/snapshot';
import type {ManualPress, RoundInput} from 'domain/nassau';

import type {
  ConfirmedRound,
  PendingOp,
  Round,
  RoundChanges,
  RoundRecord,
  StoredRound,
} from './types';

export function toConfirmedRound({
  viewerCount: _viewerCount,
  ...round
}: RoundSnapshot): ConfirmedRound {
  return round;
}

/** Builds what the server will answer to `request`, short of the code. */
export function buildUnsyncedRound(
  request: Schemas['RoundCreate'],
): ConfirmedRound {
  const {hostName, hostPlayerId = null, ...details} = request;
  const {players} = details;
  const hostPlayer = players.find(({id}) => id === hostPlayerId) ?? players[0];
  return {
    ...details,
    code: null,
    revision: 0,
    status: 'active',
    players: players.map(player => ({
      ...player,
      isClaimed: player.id === hostPlayerId,
    })),
    scores: [],
    lateScores: [],
    manualPresses: [],
    termChanges: [],
    settlement: null,
    finishedAt: null,
    cardUpdatedAt: null,
    live: null,
    duel: null,
    membership: {
      id: request.id,
      displayName: hostName ?? hostPlayer?.name ?? '',
      role: 'host',
      playerId: hostPlayerId,
      isMuted: false,
      canScore: true,
      joinedAt: request.createdAt,
    },
  };
}

export function isSamePress(a: ManualPress, b: ManualPress): boolean {
  return a.parentKey === b.parentKey && a.startHole === b.startHole;
}

function applyChanges(round: ConfirmedRound, changes: RoundChanges) {
  const players = round.players.map(player => ({
    ...player,
    ...changes.players?.find(({id}) => id === player.id),
  }));
  return {...round, ...changes, players};
}

function applyOperation(
  round: ConfirmedRound,
  operation: PendingOp,
): ConfirmedRound {
  switch (operation.type) {
    case 'update':
      return applyChanges(round, operation.payload);
    case 'score':
      return {
        ...round,
        cardUpdatedAt: operation.createdAt,
        scores: replaceScore(round.scores, {
          ...operation.payload,
          operationId: operation.id,
          enteredByName: round.membership?.displayName ?? null,
        }),
      };
    case 'press':
      return round.manualPresses.some(p => isSamePress(p, operation.payload))
        ? round
        : {
            ...round,
            manualPresses: [...round.manualPresses, operation.payload],
          };
    case 'cancelPress':
      return {
        ...round,
        manualPresses: round.manualPresses.filter(
          press => !isSamePress(press, operation.payload),
        ),
      };
    case 'finish': {
      const {inputs: _inputs, bets: _bets, ...amounts} = operation.payload;
      return {
        ...round,
        status: 'finished',
        finishedAt: operation.createdAt,
        settlement: {...amounts, computedAt: operation.createdAt},
      };
    }
    case 'reopen':
      return {...round, status: 'active', finishedAt: null, settlement: null};
    case 'create':
    case 'delete':
      return round;
  }
}

function compareCells(a: RoundScore, b: RoundScore): number {
  return a.hole - b.hole || (a.playerId < b.playerId ? -1 : 1);
}

function buildRound({confirmed, outbox}: StoredRound): Round {
  const {revision: _revision, ...round} = outbox.reduce(
    applyOperation,
    confirmed,
  );
  return {
    ...round,
    scores: [...round.scores].sort(compareCells),
    role: round.membership?.role ?? 'viewer',
    canScore: round.status === 'active' && Boolean(round.membership?.canScore),
  };
}

/** Picks what the engine reads, so that no other change makes it run again. */
export function getEngineInput(round: Round): Schemas['EngineInputs'] {
  return {
    stakeCents: round.stakeCents,
    autoPressMode: round.autoPressMode,
    pressTrigger: round.pressTrigger,
    autoPressTotal: round.autoPressTotal,
    allowancePct: round.allowancePct,
    startingHole: round.startingHole,
    holes: round.holes,
    players: round.players.map(({id, handicapIndex, team}) => ({
      id,
      handicapIndex,
      team,
    })),
    scores: round.scores.map(({playerId, hole, gross, isPickedUp}) => ({
      playerId,
      hole,
      gross,
      isPickedUp,
    })),
    manualPresses: round.manualPresses,
  } satisfies RoundInput;
}

/** Derives `round` and `input`, reusing each part of `previous` that is unchanged. */
export function buildRecord(
  stored: StoredRound,
  previous?: RoundRecord,
): RoundRecord {
  const round = replaceEqualDeep(previous?.round, buildRound(stored));
  const input = replaceEqualDeep(previous?.input, getEngineInput(round));
  return {...stored, round, input};
}

export function toStoredRound({
  round: _round,
  input: _input,
  ...stored
}: RoundRecord): StoredRound {
  return stored;
}

export function isBeingDeleted({outbox}: StoredRound): boolean {
  return outbox.some(operation => operation.type === 'delete');
}
