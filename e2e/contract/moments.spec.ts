import {unwrapResponse} from 'data/api/client';
import type {RoundSnapshot} from 'data/api/types';
import {SAM} from 'test/factories';

import type {ApiDevice} from '../support/api';
import {subscribeDevice} from '../support/billing';
import {
  createClip,
  listMoments,
  publishMoment,
  uploadMoment,
} from '../support/moments';
import {expect, expectEvent, expectRefusal, test as base} from './fixtures';

type HostedRound = {host: ApiDevice; round: RoundSnapshot};

const test = base.extend<{hosted: HostedRound}>({
  hosted: async ({hostRound}, provide) => {
    const hosted = await hostRound();
    await subscribeDevice(hosted.host);
    await provide(hosted);
  },
});

function getUpload({client}: ApiDevice, momentId: string) {
  return unwrapResponse(
    client.GET('/moments/{momentId}', {params: {path: {momentId}}}),
  );
}

function deleteMoment({client}: ApiDevice, momentId: string) {
  return unwrapResponse(
    client.DELETE('/moments/{momentId}', {params: {path: {momentId}}}),
  );
}

test('publishes an upload with its details', async ({
  hosted: {host, round},
}) => {
  const moment = await publishMoment(host, round, {
    hole: 7,
    caption: ' Für Eagle 🦅 ',
  });

  expect(moment).toMatchObject({
    authorId: round.membership?.id,
    hole: 7,
    caption: 'Für Eagle 🦅',
    durationSec: expect.closeTo(1, 0),
  });
});

test('reports a published upload as ready', async ({hosted: {host, round}}) => {
  const {id} = await publishMoment(host, round);

  expect(await getUpload(host, id)).toEqual({
    id,
    status: 'ready',
    rejectionCode: null,
  });
});

test('sends an event for a new Moment and for its deletion', async ({
  hosted: {host, round},
  subscribe,
}) => {
  const subscription = await subscribe(`/rounds/${round.code}/socket`);

  const moment = await publishMoment(host, round);
  await deleteMoment(host, moment.id);

  await expectEvent(subscription, {
    type: 'moment',
    momentId: moment.id,
    moment,
  });
  await expectEvent(subscription, {
    type: 'moment',
    momentId: moment.id,
    moment: null,
  });
});

test('makes no duplicate of a repeated upload', async ({
  hosted: {host, round},
}) => {
  const moment = await publishMoment(host, round);

  await uploadMoment(host, round.id, await createClip(), {id: moment.id});

  expect((await listMoments(host, round.code)).moments).toEqual([moment]);
});

test('pages from newest to oldest', async ({hosted: {host, round}}) => {
  const older = await publishMoment(host, round);
  const newer = await publishMoment(host, round);

  const firstPage = await listMoments(host, round.code, {limit: 1});
  const secondPage = await listMoments(host, round.code, {
    before: newer.sequence,
  });

  expect(firstPage).toEqual({moments: [newer], nextBefore: newer.sequence});
  expect(secondPage).toEqual({moments: [older], nextBefore: null});
});

test('serves a byte range of the video', async ({
  hosted: {host, round},
  request,
}) => {
  const {videoUrl} = await publishMoment(host, round);

  const response = await request.get(videoUrl, {headers: {Range: 'bytes=4-7'}});

  expect([response.status(), await response.text()]).toEqual([206, 'ftyp']);
});

test('stops serving the media of a deleted round', async ({
  hosted: {host, round},
  request,
}) => {
  const {thumbUrl} = await publishMoment(host, round);
  expect((await request.get(thumbUrl)).status()).toBe(200);

  await host.deleteRound(round);

  expect((await request.get(thumbUrl)).status()).toBe(404);
});

test('refuses an upload without a subscription', async ({hostRound}) => {
  const {host, round} = await hostRound();

  await expectRefusal(
    uploadMoment(host, round.id, await createClip()),
    402,
    'subscription_required',
  );
});

test('refuses a viewer’s upload', async ({hosted: {round}, createDevice}) => {
  const viewer = await createDevice();
  await subscribeDevice(viewer);
  await viewer.joinRound(round, 'Riley');

  await expectRefusal(
    uploadMoment(viewer, round.id, await createClip()),
    403,
    'players_only',
  );
});

test('refuses an empty file', async ({hosted: {host, round}}) => {
  await expectRefusal(
    uploadMoment(host, round.id, Buffer.alloc(0)),
    422,
    'empty_file',
  );
});

test('refuses a player’s deletion of the host’s Moment', async ({
  hosted: {host, round},
  createDevice,
}) => {
  const {id} = await publishMoment(host, round);
  const player = await createDevice();
  await player.joinRound(round, SAM.name, SAM.id);

  await expectRefusal(deleteMoment(player, id), 403, 'host_only');
});
