import {momentUploadActions} from 'data/redux/momentUploadsSlice';
import {dataErased} from 'data/redux/persistence';
import {roundRemoved, setScore, shareAsNewRound} from 'data/redux/rounds';
import {ALEX, buildUuid, ROUND_ID} from 'test/factories';
import {buildErrorResponse} from 'test/fakeApi';
import {createMemoryStorage} from 'test/memoryStorage';
import {buildRefusalResponse, UPLOAD_ID} from 'test/momentFactories';
import {
  advanceTime,
  BACKOFF_MS,
  registerUploadQueueHooks,
  startPhone,
} from 'test/uploadQueue';

import {SCORE_WAIT_LIMIT_MS} from './uploadQueue';

const SCORE = {playerId: ALEX.id, hole: 1, gross: 4, isPickedUp: false};

registerUploadQueueHooks();

it('uploads the stored clip with its details and the device token', async () => {
  const phone = await startPhone();

  await phone.postClip();

  expect(phone.files.uploads).toMatchObject([
    {
      url: 'https://twodown.test/moments',
      headers: {Authorization: 'Bearer test-token'},
      fields: {
        id: UPLOAD_ID,
        roundId: ROUND_ID,
        hole: '7',
        caption: 'Long putt',
      },
      fileUri: `file:///durable/${UPLOAD_ID}.mp4`,
    },
  ]);
});

it('uploads one clip at a time', async () => {
  const phone = await startPhone();
  phone.stallUploads();

  await phone.postClip(buildUuid(1));
  await phone.postClip(buildUuid(2));

  expect(phone.files.uploads).toHaveLength(1);
});

it('keeps the clip while the server processes it', async () => {
  const phone = await startPhone();
  phone.setServerStatus('processing');

  await phone.postClip();

  expect(phone.getUploads()).toMatchObject([{stage: 'processing'}]);
  expect(phone.files.durableFiles.size).toBe(1);
});

it('deletes the clip once the server has published it', async () => {
  const phone = await startPhone();
  phone.setServerStatus('processing');
  await phone.postClip();

  phone.setServerStatus('ready');
  await advanceTime(BACKOFF_MS);

  expect(phone.getUploads()).toEqual([]);
  expect(phone.files.durableFiles.size).toBe(0);
});

it('uploads again if the server has lost the clip', async () => {
  const phone = await startPhone();
  phone.setServerStatus('processing');
  await phone.postClip();

  phone.stallUploads();
  phone.fakeApi.on('GET /moments/:id', () =>
    buildErrorResponse(404, 'moment_not_found'),
  );
  await advanceTime(BACKOFF_MS);

  expect(phone.files.uploads).toHaveLength(2);
});

it('resumes after a restart', async () => {
  const storage = createMemoryStorage();
  const firstRun = await startPhone({storage});
  await firstRun.postClip();
  await firstRun.flushState();
  firstRun.queue.stop();
  firstRun.stop();
  firstRun.files.uploads.length = 0;

  const secondRun = await startPhone({storage, rounds: []}, firstRun.files);
  await advanceTime(0);

  expect(secondRun.files.uploads).toMatchObject([{fields: {id: UPLOAD_ID}}]);
});

describe('after a failure', () => {
  it.each([
    ['a network error', () => Promise.reject(new Error('No route to host'))],
    ['a server error', async () => buildRefusalResponse(500, 'internal_error')],
    ['a rate limit', async () => buildRefusalResponse(429, 'rate_limited')],
    ['a proxy’s error page', async () => ({status: 403, body: '<html>'})],
  ])('retries with the same id after %s', async (_name, handleUpload) => {
    const phone = await startPhone();
    phone.files.handleUpload = handleUpload;
    await phone.postClip();

    await advanceTime(BACKOFF_MS);

    expect(phone.files.uploads.map(upload => upload.fields?.id)).toEqual([
      UPLOAD_ID,
      UPLOAD_ID,
    ]);
  });

  it('waits offline, and uploads when the network returns', async () => {
    const phone = await startPhone();
    phone.setNetworkConnected(false);
    await phone.postClip();
    expect(phone.files.uploads).toHaveLength(0);

    phone.stallUploads();
    phone.setNetworkConnected(true);
    await advanceTime(0);

    expect(phone.files.uploads).toHaveLength(1);
  });
});

describe('a refused clip', () => {
  it('stays on the phone and is not sent again', async () => {
    const phone = await startPhone();
    phone.files.handleUpload = async () =>
      buildRefusalResponse(402, 'subscription_required');

    await phone.postClip();
    await advanceTime(BACKOFF_MS);

    expect(phone.getUploads()).toMatchObject([
      {refusalCode: 'subscription_required'},
    ]);
    expect(phone.files.durableFiles.size).toBe(1);
    expect(phone.files.uploads).toHaveLength(1);
  });

  it('does not hold up the next clip', async () => {
    const phone = await startPhone();
    phone.files.handleUpload = async () =>
      buildRefusalResponse(413, 'body_too_large');
    await phone.postClip(buildUuid(1));

    await phone.postClip(buildUuid(2));

    expect(phone.files.uploads[1]?.fields?.id).toBe(buildUuid(2));
  });

  it('carries the reason for which the conversion rejected it', async () => {
    const phone = await startPhone();
    phone.setServerStatus('rejected', 'clip_too_long');

    await phone.postClip();

    expect(phone.getUploads()).toMatchObject([
      {stage: 'refused', refusalCode: 'clip_too_long'},
    ]);
  });

  it('is reported when its file has disappeared', async () => {
    const phone = await startPhone();
    await phone.postClip();

    phone.files.durableFiles.clear();
    await advanceTime(BACKOFF_MS);

    expect(phone.getUploads()).toMatchObject([{refusalCode: 'file_missing'}]);
  });
});

describe('scores go first', () => {
  it('starts no upload while a score is pending', async () => {
    const phone = await startPhone();
    phone.dispatch(setScore(ROUND_ID, SCORE));

    await phone.postClip();

    expect(phone.files.uploads).toHaveLength(0);
  });

  it('sends a score at once during an upload', async () => {
    const phone = await startPhone();
    phone.stallUploads();
    await phone.postClip();

    phone.dispatch(setScore(ROUND_ID, SCORE));
    await advanceTime(0);

    expect(phone.fakeApi.requests).toContainEqual(
      expect.objectContaining({method: 'PUT'}),
    );
  });

  it('aborts the upload when a score is kept waiting', async () => {
    const phone = await startPhone();
    phone.stallUploads();
    await phone.postClip();

    phone.dispatch(setScore(ROUND_ID, SCORE));
    await advanceTime(SCORE_WAIT_LIMIT_MS);

    expect(phone.files.uploads[0]?.signal?.aborted).toBe(true);
    expect(phone.getUploads()).toMatchObject([{stage: 'queued'}]);
  });

  it('continues the upload when the score is answered in time', async () => {
    const phone = await startPhone();
    phone.stallUploads();
    phone.fakeApi.on('PUT /rounds/:id/scores', () => ({
      revision: 2,
      scores: [],
    }));
    await phone.postClip();

    phone.dispatch(setScore(ROUND_ID, SCORE));
    await advanceTime(SCORE_WAIT_LIMIT_MS);

    expect(phone.files.uploads[0]?.signal?.aborted).toBe(false);
  });
});

it.each([
  ['the clip is discarded', momentUploadActions.uploadRemoved(UPLOAD_ID)],
  ['its round is removed', roundRemoved({roundId: ROUND_ID})],
  ['the user deletes their data', dataErased()],
])('aborts the upload and deletes the file when %s', async (_name, action) => {
  const phone = await startPhone();
  phone.stallUploads();
  await phone.postClip();

  phone.dispatch(action);
  await advanceTime(0);

  expect(phone.files.uploads[0]?.signal?.aborted).toBe(true);
  expect(phone.files.durableFiles.size).toBe(0);
});

it('queues a refused clip for the new round when its round is shared again', async () => {
  const phone = await startPhone();
  phone.files.handleUpload = async () =>
    buildRefusalResponse(404, 'round_not_found');
  await phone.postClip();

  const newRoundId = phone.dispatch(shareAsNewRound(ROUND_ID));
  await advanceTime(0);

  expect(phone.getUploads()).toMatchObject([
    {roundId: newRoundId, stage: 'queued'},
  ]);
  expect(phone.files.durableFiles.size).toBe(1);
});
