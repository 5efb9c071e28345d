import {isDeepStrictEqual} from 'node:util';

import type {Schemas, TermChange} from 'data/api/types';

import {requireActive, requirePlayer} from './access';
import {hasUniqueValues, HttpError, requireValid} from './errors';
import {getTimestamp, publishState, type State, type StoredRound} from './state';

const MONEY_FIELDS: string[] = [
  'stakeCents',
  'currency',
  'autoPressMode',
  'pressTrigger',
  'autoPressTotal',
  'allowancePct',
  'startingHole',
  'holes',
  'handicapIndex',
  'team',
] satisfies TermChange['field'][];

type Edit = {
  target: object;
  playerId: string | null;
  field: string;
  previousValue: unknown;
  value: unknown;
};

/** Checks the rules that the OpenAPI file cannot express. */
export function validateTerms({
  format,
  players,
  holes,
  allowancePct,
}: Pick<StoredRound, 'format' | 'players' | 'holes' | 'allowancePct'>): void {
  const teamSize = format === 'singles' ? 1 : 2;
  const teams = players.map(player => player.team).sort();
  requireValid(
    teams.join('') === 'A'.repeat(teamSize) + 'B'.repeat(teamSize),
    `format ${format} takes ${teamSize} players a team`,
  );
  requireValid(hasUniqueValues(players.map(({id}) => id)), 'player ids must be unique');
  requireValid(
    hasUniqueValues(holes.map(hole => hole.number)) &&
      hasUniqueValues(holes.map(hole => hole.strokeIndex)),
    'each hole number and strokeIndex 1-18 must appear once',
  );
  requireValid(
    format !== 'singles' || allowancePct === 100,
    `allowancePct must be 100 for singles, got ${allowancePct}`,
  );
}

function findEdits(target: object, changes: object, playerId: string | null): Edit[] {
  return Object.entries(changes)
    .map(([field, value]) => ({
      target,
      playerId,
      field,
      previousValue: Reflect.get(target, field),
      value,
    }))
    .filter(edit => edit.value !== null && !isDeepStrictEqual(edit.value, edit.previousValue));
}

function toTermChange(revision: number, {field, playerId, previousValue, value}: Edit) {
  const values = field === 'holes' ? {previousValue: null, value: null} : {previousValue, value};
  return {revision, changedAt: getTimestamp(), field, playerId, ...values} as TermChange;
}

export function updateTerms(
  state: State,
  round: StoredRound,
  {players, ...changes}: Omit<Schemas['RoundUpdate'], 'operationId'>,
): void {
  const edits = [
    ...findEdits(round, changes, null),
    ...(players ?? []).flatMap(player =>
      findEdits(requirePlayer(round, player.id), player, player.id),
    ),
  ];
  const moneyEdits = edits.filter(({field}) => MONEY_FIELDS.includes(field));
  if (moneyEdits.length > 0) {
    requireActive(round);
  }
  validateTerms({
    format: round.format,
    players: players ?? round.players,
    holes: changes.holes ?? round.holes,
    allowancePct: changes.allowancePct ?? round.allowancePct,
  });
  if (round.manualPresses.length > 0 && edits.some(({field}) => field === 'startingHole')) {
    throw new HttpError(
      409,
      'starting_hole_locked',
      'startingHole cannot change while the round has a manual press',
    );
  }
  if (edits.length === 0) {
    return;
  }
  edits.forEach(({target, field, value}) => Reflect.set(target, field, value));
  publishState(state, round, 'updated');
  if (round.cardUpdatedAt) {
    round.termChanges.push(...moneyEdits.map(edit => toTermChange(round.revision, edit)));
  }
  state.hooks.emit('roundChanged', round);
}
