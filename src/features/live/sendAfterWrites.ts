import {delay} from 'utils/delay';

// A write that waits on something other than bandwidth must not starve the video.
export const MAX_WAIT_MS = 2000;
const WAIT_INTERVAL_MS = 100;
export const CONGESTION_CHECK_INTERVAL_MS = 1000;

/**
 * Gives the outbox's writes the connection ahead of a video upload. The upload waits for pending
 * writes, and is aborted if a write made during it is still pending at two checks in a row.
 */
export async function sendAfterWrites<Result>(
  getPendingWriteIds: () => string[],
  signal: AbortSignal,
  send: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());

  const deadline = Date.now() + MAX_WAIT_MS;
  while (getPendingWriteIds().length > 0 && Date.now() < deadline) {
    await delay(WAIT_INTERVAL_MS);
  }

  const earlierIds = new Set(getPendingWriteIds());
  let lastIds = new Set<string>();
  const timer = setInterval(() => {
    const ids = getPendingWriteIds().filter(id => !earlierIds.has(id));
    if (ids.some(id => lastIds.has(id))) {
      controller.abort();
    }
    lastIds = new Set(ids);
  }, CONGESTION_CHECK_INTERVAL_MS);
  try {
    return await send(controller.signal);
  } finally {
    clearInterval(timer);
  }
}
