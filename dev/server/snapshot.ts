import type {Member, RoundScore, RoundSnapshot} from 'data/api/types';
import {mergeScores} from 'data/sync/snapshot';

import {type Access, canScore, isMuted} from './access';
import {type State, type StoredMember, type StoredRound, toScore} from './state';

const MAX_TERM_CHANGE_COUNT = 20;

/** Lists the score that stands in each cell. */
export function listScores(round: StoredRound): RoundScore[] {
  return mergeScores([], round.scoreEdits.map(edit => toScore(round, edit)));
}

export function toMember(access: Access): Member {
  const {device: _device, ...member} = access.member;
  return {...member, isMuted: isMuted(access)};
}

export function buildSnapshot(
  state: State,
  round: StoredRound,
  member: StoredMember | undefined,
): RoundSnapshot {
  const {
    members,
    messages: _messages,
    scoreEdits: _scoreEdits,
    mutedHardwareIds: _mutedHardwareIds,
    appliedOperationIds: _appliedOperationIds,
    ...publicFields
  } = round;
  return {
    ...publicFields,
    players: round.players.map(player => ({
      ...player,
      isClaimed: members.some(({playerId}) => playerId === player.id),
    })),
    scores: listScores(round),
    termChanges: round.termChanges.slice(-MAX_TERM_CHANGE_COUNT),
    viewerCount: state.viewerCounts.get(round.code) ?? 0,
    duel: member && member.role !== 'viewer' ? round.duel : null,
    membership: member
      ? {...toMember({round, member}), canScore: canScore({round, member})}
      : null,
    lateScores:
      member?.role === 'host' ? round.lateScores.map(score => toScore(round, score)) : [],
  };
}
