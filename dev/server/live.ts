// Live sessions and their timeouts. Segments are counted and discarded, so nothing can be played.

import {randomBytes} from 'node:crypto';
import type {Hono} from 'hono';

import type {Schemas} from 'data/api/types';
import {isOnAir} from 'features/live/liveState';
import {ENDED_TIMEOUT_MS, RECONNECTING_TIMEOUT_MS} from 'services/live';

import {findMember, requireActive, requireDevice, requireHost} from './access';
import {requireEntitlement} from './billing';
import {readBody} from './body';
import {HttpError} from './errors';
import {getTimestamp, publishState, type State, type StoredRound} from './state';

const MIN_PLAYABLE_SEGMENT_COUNT = 3;

type Progress = {lastSequence: number; segmentCount: number; timers: NodeJS.Timeout[]};

export function addLiveRoutes(app: Hono, state: State): void {
  const progressByRound = new WeakMap<StoredRound, Progress>();

  function setLiveState(round: StoredRound, liveState: Schemas['LiveSummary']['state']) {
    if (round.live && isOnAir(round.live) && round.live.state !== liveState) {
      round.live.state = liveState;
      publishState(state, round, 'live');
    }
  }

  function recordProgress(round: StoredRound, lastSequence: number, segmentCount: number) {
    progressByRound.get(round)?.timers.forEach(clearTimeout);
    const timers = [
      setTimeout(() => setLiveState(round, 'reconnecting'), RECONNECTING_TIMEOUT_MS),
      setTimeout(() => setLiveState(round, 'ended'), ENDED_TIMEOUT_MS),
    ];
    progressByRound.set(round, {lastSequence, segmentCount, timers});
    setLiveState(round, segmentCount < MIN_PLAYABLE_SEGMENT_COUNT ? 'connecting' : 'live');
  }

  app.post('/rounds/:roundId/live', async context => {
    const device = requireDevice(state, context);
    requireEntitlement(device);
    const {id} = await readBody(context, 'LiveSessionCreate');
    const {round} = requireHost(state, context);
    if (round.live?.id !== id) {
      requireActive(round);
      const isStreamingAnotherRound = [...state.rounds.values()].some(
        other => other !== round && isOnAir(other.live) && findMember(other, device)?.role === 'host',
      );
      if (isStreamingAnotherRound) {
        throw new HttpError(409, 'already_live', 'This device is streaming another round');
      }
      const playlistUrl = `/live/${randomBytes(16).toString('hex')}/playlist.m3u8`;
      round.live = {id, state: 'connecting', startedAt: getTimestamp(), playlistUrl};
      recordProgress(round, -1, 0);
      publishState(state, round, 'live');
    }
    return context.json(round.live, 201);
  });

  app.delete('/rounds/:roundId/live/:sessionId', context => {
    const {round} = requireHost(state, context);
    if (round.live?.id === context.req.param('sessionId')) {
      setLiveState(round, 'ended');
    }
    return context.body(null, 204);
  });

  app.put('/rounds/:roundId/live/:sessionId/segments/:sequence', async context => {
    await context.req.arrayBuffer();
    const {round} = requireHost(state, context);
    const progress = progressByRound.get(round);
    if (!progress || round.live?.id !== context.req.param('sessionId') || !isOnAir(round.live)) {
      throw new HttpError(409, 'live_session_ended', "sessionId is not the round's current live session");
    }
    const sequence = Number(context.req.param('sequence'));
    if (sequence > progress.lastSequence) {
      recordProgress(round, sequence, progress.segmentCount + 1);
    }
    return context.json({viewerCount: state.viewerCounts.get(round.code) ?? 0}, 202);
  });

  app.get('/live/:roomName/:fileName', () => {
    throw new HttpError(404, 'stream_not_found', 'The playlist or segment does not exist');
  });
}
