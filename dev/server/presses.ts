import type {Context, Hono} from 'hono';

import {isSamePress} from 'data/redux/rounds/record';
import {
  isHoleInSegment,
  isScoreEntered,
  type ManualPress,
  MAX_MANUAL_PRESSES,
  SEGMENTS,
} from 'domain/nassau';

import {applyOnce, requireActive, requireHost} from './access';
import {readBody} from './body';
import {HttpError, requireValid} from './errors';
import {listScores} from './snapshot';
import {publishWrite, type State, type StoredRound} from './state';

/** Returns the round's presses after the change. */
type PressChange = (round: StoredRound, press: ManualPress) => ManualPress[];

const openPress: PressChange = ({manualPresses}, press) => {
  if (manualPresses.some(other => isSamePress(other, press))) {
    return manualPresses;
  }
  if (manualPresses.length >= MAX_MANUAL_PRESSES) {
    throw new HttpError(409, 'press_limit_reached', `A round takes at most ${MAX_MANUAL_PRESSES} manual presses`);
  }
  return [...manualPresses, press];
};

const cancelPress: PressChange = (round, press) => {
  const remaining = round.manualPresses.filter(other => !isSamePress(other, press));
  const hasStarted = listScores(round).some(
    score => score.hole === press.startHole && isScoreEntered(score),
  );
  if (hasStarted && remaining.length < round.manualPresses.length) {
    throw new HttpError(409, 'press_started', 'A press cannot be cancelled once its start hole has a score');
  }
  return remaining;
};

export function addPressRoutes(app: Hono, state: State): void {
  async function changePresses(context: Context, change: PressChange) {
    const {operationId, ...press} = await readBody(context, 'ManualPressWrite');
    requireValid(
      SEGMENTS.some(
        segment => press.parentKey.startsWith(segment) && isHoleInSegment(press.startHole, segment),
      ),
      `startHole ${press.startHole} is not in the segment of ${press.parentKey}`,
    );
    const {round} = requireHost(state, context);
    applyOnce(round, operationId, () => {
      requireActive(round);
      const manualPresses = change(round, press);
      if (manualPresses.length !== round.manualPresses.length) {
        round.manualPresses = manualPresses;
        publishWrite(state, round, {type: 'bet', manualPresses});
      }
    });
    return context.json({revision: round.revision, manualPresses: round.manualPresses});
  }

  app.post('/rounds/:roundId/presses', context => changePresses(context, openPress));
  app.post('/rounds/:roundId/presses/cancel', context => changePresses(context, cancelPress));
}
