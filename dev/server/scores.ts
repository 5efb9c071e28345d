import type {Hono} from 'hono';

import type {Schemas} from 'data/api/types';
import {findScore, isLaterScore, isSameCell} from 'data/sync/snapshot';

import {type Access, canScore, getRoundByCode, requireActive, requireMember, requirePlayer} from './access';
import {readBody} from './body';
import {hasUniqueValues, HttpError, requireValid} from './errors';
import {listScores} from './snapshot';
import {
  getTimestamp,
  publishState,
  publishWrite,
  type State,
  type StoredScore,
  toScore,
} from './state';

function validateScores(scores: Schemas['ScoreInput'][]): void {
  requireValid(
    hasUniqueValues(scores.map(({playerId, hole}) => `${playerId}/${hole}`)),
    'scores must name each playerId and hole at most once',
  );
  requireValid(
    scores.every(score => !score.isPickedUp || score.gross === null),
    'gross must be null when isPickedUp is true',
  );
}

function excludeRepeats(edits: StoredScore[], knownEdits: StoredScore[]) {
  const knownIds = new Set(knownEdits.map(edit => edit.operationId));
  return edits.filter(edit => !knownIds.has(edit.operationId));
}

function writeScores(state: State, access: Access, inputs: Schemas['ScoreInput'][]): void {
  const {round, member} = access;
  const stampedEdits = inputs.map(input => ({
    ...input,
    enteredBy: member.id,
    updatedAt: new Date(Math.min(Date.parse(input.updatedAt), Date.now())).toISOString(),
  }));
  const edits = excludeRepeats(stampedEdits, round.scoreEdits);
  if (edits.length === 0) {
    return;
  }
  if (!canScore(access)) {
    throw new HttpError(403, 'scoring_not_allowed', 'This member may not enter scores');
  }
  edits.forEach(edit => requirePlayer(round, edit.playerId));
  const lateScores = excludeRepeats(edits, round.lateScores);
  if (round.status === 'finished' && lateScores.length > 0) {
    round.lateScores.push(...lateScores);
    publishState(state, round, 'late_score');
  }
  requireActive(round);

  round.scoreEdits.push(...edits);
  const scores = listScores(round).filter(score =>
    edits.some(edit => edit.operationId === score.operationId),
  );
  if (scores.length > 0) {
    const cardUpdatedAt = getTimestamp();
    round.cardUpdatedAt = cardUpdatedAt;
    publishWrite(state, round, {type: 'score', scores, cardUpdatedAt});
    state.hooks.emit('roundChanged', round);
  }
}

export function addScoreRoutes(app: Hono, state: State): void {
  app.put('/rounds/:roundId/scores', async context => {
    const {scores} = await readBody(context, 'ScoresWrite');
    validateScores(scores);
    const access = requireMember(state, context);
    writeScores(state, access, scores);
    const {round} = access;
    return context.json({
      revision: round.revision,
      scores: listScores(round).filter(score => findScore(scores, score)),
      cardUpdatedAt: round.cardUpdatedAt,
    });
  });

  app.get('/rounds/:code/score-history', context => {
    const round = getRoundByCode(state, context.req.param('code'));
    const {playerId = '', hole} = context.req.query();
    const edits = round.scoreEdits
      .filter(edit => isSameCell(edit, {playerId, hole: Number(hole)}))
      .map(edit => toScore(round, edit))
      .sort((a, b) => (isLaterScore(a, b) ? -1 : 1));
    return context.json({edits});
  });
}
