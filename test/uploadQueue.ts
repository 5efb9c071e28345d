import type {Schemas} from 'data/api/types';
import {selectMomentUploads} from 'data/redux/momentUploadsSlice';
import {
  createUploadQueue,
  type UploadQueue,
} from 'features/moments/uploadQueue';

import {createTestDataLayer, type TestDataOptions} from './createTestDataLayer';
import {buildSnapshot} from './factories';
import {createFakeFiles} from './fakeFiles';
import {ACCEPTED_RESPONSE, queueClip, UPLOAD_ID} from './momentFactories';

export const BACKOFF_MS = 10_000;

const queues: UploadQueue[] = [];

/** Starts a data layer with an upload queue. Call `registerUploadQueueHooks` first. */
export async function startPhone(
  options: TestDataOptions = {},
  files = createFakeFiles(),
) {
  const startup = createTestDataLayer({
    rounds: [buildSnapshot()],
    backoff: () => BACKOFF_MS,
    ...options,
  });
  await advanceTime(0);
  const dataLayer = await startup;
  const queue = createUploadQueue(dataLayer, files);
  queues.push(queue);

  return {
    ...dataLayer,
    files,
    queue,
    getUploads: () => selectMomentUploads(dataLayer.getState()),
    async postClip(id = UPLOAD_ID) {
      queueClip(dataLayer, files, {id});
      await advanceTime(0);
    },
    /** The server accepts uploads, and reports `status` for them. */
    setServerStatus(
      status: Schemas['MomentUpload']['status'],
      rejectionCode: Schemas['MomentUpload']['rejectionCode'] = null,
    ) {
      files.handleUpload = async () => ACCEPTED_RESPONSE;
      dataLayer.fakeApi.on('GET /moments/:id', () => ({status, rejectionCode}));
    },
    stallUploads() {
      files.handleUpload = () => new Promise(() => {});
    },
  };
}

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Gives each test of the file fake timers, and stops its queues afterwards. */
export function registerUploadQueueHooks(): void {
  beforeEach(() =>
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
  );
  afterEach(() => {
    queues.splice(0).forEach(queue => queue.stop());
    jest.useRealTimers();
  });
}
