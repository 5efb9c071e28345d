import {isDeepStrictEqual} from 'node:util';

import type {Duel, DuelGroup} from 'data/duels/types';
import {findScore} from 'data/sync/snapshot';
import {isScoreEntered, type Side} from 'domain/nassau';

import {listScores} from './snapshot';
import {publishWrite, type State, type StoredRound} from './state';

/** `round` is null once it is deleted. */
export type StoredGroup = Omit<DuelGroup, 'isDeleted'> & {
  round: StoredRound | null;
  settledScores: DuelGroup['scores'];
};

export type StoredDuel = Omit<Duel, 'sideA' | 'sideB'> & {
  groups: {A: StoredGroup; B?: StoredGroup};
};

export type DuelState = State & {duels: Map<string, StoredDuel>};

export function publishDuelState(state: State, duel: StoredDuel, reason: string) {
  publishWrite(state, duel, {type: 'state', reason});
}

/** The terms that a duel takes from side A's round until it is linked. */
export function getRoundTerms(round: StoredRound) {
  const {courseName, currency, allowancePct, startingHole, holes} = round;
  return {courseName, currency, allowancePct, startingHole, holes};
}

function copyPlayers(round: StoredRound, playerIds: string[]) {
  return round.players
    .filter(({id}) => playerIds.includes(id))
    .map(({id, name, handicapIndex}) => ({id, name, handicapIndex}));
}

function copyScores(round: StoredRound, playerIds: string[]) {
  return listScores(round)
    .filter(({playerId}) => playerIds.includes(playerId))
    .map(({playerId, hole, gross, isPickedUp}) => ({playerId, hole, gross, isPickedUp}));
}

export function createGroup(round: StoredRound, playerIds: string[]): StoredGroup {
  return {
    round,
    players: copyPlayers(round, playerIds),
    scores: copyScores(round, playerIds),
    settledScores: [],
    roundRevision: round.revision,
    isFinished: false,
  };
}

function hasDeletedRound({groups}: StoredDuel): boolean {
  return Object.values(groups).some(group => group.round === null);
}

export function buildDuelSnapshot(duel: StoredDuel): Duel {
  const {groups, ...terms} = duel;
  function toGroup({round, scores, settledScores, ...group}: StoredGroup): DuelGroup {
    const shownScores = hasDeletedRound(duel) ? settledScores : scores;
    return {
      ...group,
      scores: duel.status === 'open' ? [] : shownScores.filter(isScoreEntered),
      isDeleted: round === null,
    };
  }
  return {...terms, sideA: toGroup(groups.A), sideB: groups.B ? toGroup(groups.B) : null};
}

function findLink({duels}: DuelState, round: StoredRound) {
  const duel = duels.get(round.duel?.id ?? '');
  const side: Side = round.duel?.side ?? 'A';
  const group = duel?.groups[side];
  return duel && group && {duel, group, side};
}

/** Passes a round's new scores, or else its edit, finish or reopening, on to its duel. */
export function followRound(state: DuelState, round: StoredRound): void {
  const link = findLink(state, round);
  if (!link || hasDeletedRound(link.duel)) {
    return;
  }
  const {duel, group, side} = link;
  const playerIds = group.players.map(({id}) => id);
  const previousScores = group.scores;
  group.scores = copyScores(round, playerIds);
  const scores = group.scores.filter(
    score => !isDeepStrictEqual(findScore(previousScores, score), score),
  );
  if (scores.length > 0) {
    if (duel.status !== 'open') {
      group.roundRevision = round.revision;
      publishWrite(state, duel, {type: 'score', side, roundRevision: round.revision, scores});
    }
    return;
  }

  const players = copyPlayers(round, playerIds);
  if (duel.status === 'open') {
    Object.assign(duel, getRoundTerms(round));
    group.players = players;
  } else {
    group.players = group.players.map((player, index) => ({
      ...player,
      name: players[index]?.name ?? player.name,
    }));
  }
  group.roundRevision = round.revision;
  group.isFinished = round.status === 'finished';
  if (duel.status === 'finished' && !group.isFinished) {
    duel.status = 'underReview';
  }
  publishDuelState(state, duel, 'updated');
}

/** Voids an unsettled duel, and deletes one that has no round left. */
export function detachRound(state: DuelState, round: StoredRound): void {
  const link = findLink(state, round);
  if (!link) {
    return;
  }
  const {duel, group} = link;
  round.duel = null;
  group.round = null;
  if (Object.values(duel.groups).every(other => other.round === null)) {
    publishDuelState(state, duel, 'cancelled');
    state.duels.delete(duel.id);
    state.channels.delete(duel.code);
  } else {
    duel.status = duel.settlement ? 'finished' : 'void';
    publishDuelState(state, duel, 'round_deleted');
  }
}
