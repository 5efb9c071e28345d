import {
  CONGESTION_CHECK_INTERVAL_MS,
  MAX_WAIT_MS,
  sendAfterWrites,
} from './sendAfterWrites';

/** Starts an upload that never completes. */
function startUpload(pendingIds: string[]) {
  const outbox = {pendingIds};
  const upload: {signal?: AbortSignal} = {};
  const controller = new AbortController();
  void sendAfterWrites(
    () => outbox.pendingIds,
    controller.signal,
    signal => {
      upload.signal = signal;
      return new Promise(() => {});
    },
  );
  return {outbox, upload, controller};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('holds the upload while a score is being sent', async () => {
  const {upload} = startUpload(['score']);

  await jest.advanceTimersByTimeAsync(MAX_WAIT_MS / 2);

  expect(upload.signal).toBeUndefined();
});

it('starts the upload once the score is sent', async () => {
  const {outbox, upload} = startUpload(['score']);

  outbox.pendingIds = [];
  await jest.advanceTimersByTimeAsync(MAX_WAIT_MS / 2);

  expect(upload.signal?.aborted).toBe(false);
});

it('does not let a stuck write starve the video', async () => {
  const {upload} = startUpload(['score']);

  await jest.advanceTimersByTimeAsync(10 * MAX_WAIT_MS);

  expect(upload.signal?.aborted).toBe(false);
});

it('aborts an upload that holds up a new score', async () => {
  const {outbox, upload} = startUpload([]);

  outbox.pendingIds = ['score'];
  await jest.advanceTimersByTimeAsync(2 * CONGESTION_CHECK_INTERVAL_MS);

  expect(upload.signal?.aborted).toBe(true);
});

it('continues an upload while new scores get through', async () => {
  const {outbox, upload} = startUpload([]);

  for (const id of ['first', 'second', 'third']) {
    outbox.pendingIds = [id];
    await jest.advanceTimersByTimeAsync(CONGESTION_CHECK_INTERVAL_MS);
  }

  expect(upload.signal?.aborted).toBe(false);
});

it("passes the caller's abort on to the upload", () => {
  const {upload, controller} = startUpload([]);

  controller.abort();

  expect(upload.signal?.aborted).toBe(true);
});
