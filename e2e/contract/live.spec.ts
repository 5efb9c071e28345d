import {randomUUID} from 'node:crypto';

import {unwrapResponse} from 'data/api/client';
import type {RoundSnapshot} from 'data/api/types';
import {buildRoundSetup} from 'test/factories';

import type {ApiDevice} from '../support/api';
import {subscribeDevice} from '../support/billing';
import {createClip} from '../support/moments';
import {test as base, expect, expectEvent, expectRefusal} from './fixtures';

type Stream = {host: ApiDevice; round: RoundSnapshot; sessionId: string};

function startSession(
  device: ApiDevice,
  round: RoundSnapshot,
  id: string = randomUUID(),
) {
  return unwrapResponse(
    device.client.POST('/rounds/{roundId}/live', {
      params: {path: {roundId: round.id}},
      body: {id},
    }),
  );
}

function stopSession({host, round, sessionId}: Stream) {
  return unwrapResponse(
    host.client.DELETE('/rounds/{roundId}/live/{sessionId}', {
      params: {path: {roundId: round.id, sessionId}},
    }),
  );
}

async function uploadSegment(
  {host, round, sessionId}: Stream,
  sequence: number,
) {
  const form = new FormData();
  form.append('file', new Blob([await createClip()]), 'video.mp4');
  return unwrapResponse(
    host.client.PUT('/rounds/{roundId}/live/{sessionId}/segments/{sequence}', {
      params: {
        path: {roundId: round.id, sessionId, sequence},
        query: {recordedAt: new Date().toISOString()},
      },
      body: {file: ''},
      bodySerializer: () => form,
    }),
  );
}

async function getState({host, round}: Stream) {
  return (await host.getRound(round)).live?.state;
}

const test = base.extend<{stream: Stream}>({
  stream: async ({hostRound}, provide) => {
    const {host, round} = await hostRound();
    await subscribeDevice(host);
    const stream = {
      host,
      round,
      sessionId: (await startSession(host, round)).id,
    };
    await provide(stream);
    await stopSession(stream);
  },
});

test('going live needs a subscription', async ({hostRound}) => {
  const {host, round} = await hostRound();

  await expectRefusal(startSession(host, round), 402, 'subscription_required');
});

test('only the host goes live', async ({stream, createDevice}) => {
  const viewer = await createDevice();
  await subscribeDevice(viewer);
  await viewer.joinRound(stream.round, 'Priya');

  await expectRefusal(startSession(viewer, stream.round), 403, 'host_only');
});

test('a new session is connecting', async ({stream}) => {
  expect(await getState(stream)).toBe('connecting');
});

test('a repeated start returns the same session', async ({
  stream: {host, round, sessionId},
}) => {
  const {live} = await host.getRound(round);

  expect(await startSession(host, round, sessionId)).toEqual(live);
});

test('a device streams one round at a time', async ({stream: {host}}) => {
  const otherRound = await host.createRound(buildRoundSetup());

  await expectRefusal(startSession(host, otherRound), 409, 'already_live');
});

test('a session is live after three segments', async ({stream}) => {
  for (const sequence of [0, 1, 2]) {
    await uploadSegment(stream, sequence);
  }

  await expect.poll(() => getState(stream)).toBe('live');
});

test('a receipt carries the viewer count', async ({stream, subscribe}) => {
  const viewer = await subscribe(`/rounds/${stream.round.code}/socket`);
  await expectEvent(viewer, {type: 'viewers', viewerCount: 1});

  expect(await uploadSegment(stream, 0)).toEqual({viewerCount: 1});
});

test('a stop is announced', async ({stream, subscribe}) => {
  const viewer = await subscribe(`/rounds/${stream.round.code}/socket`);

  await stopSession(stream);

  await expectEvent(viewer, {type: 'state', reason: 'live'});
  expect(await getState(stream)).toBe('ended');
});

test('a stopped session refuses segments', async ({stream}) => {
  await stopSession(stream);

  await expectRefusal(uploadSegment(stream, 0), 409, 'live_session_ended');
});
