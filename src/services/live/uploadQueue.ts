import {delay} from 'utils/delay';

import type {LiveSegment} from '.';

const MAX_QUEUED_SEGMENTS = 2;
const UPLOAD_TIMEOUT_MS = 12_000;
const FLUSH_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 1000;

interface Options {
  /** Resolves to false if the segment should be sent again. */
  upload: (segment: LiveSegment, signal: AbortSignal) => Promise<boolean>;
  /** Called once for each segment, when it has been delivered or dropped. */
  release: (segment: LiveSegment) => void;
}

export interface UploadQueue {
  add(segment: LiveSegment): void;
  /** Sends what it can within FLUSH_TIMEOUT_MS, and drops the rest. */
  close(): Promise<void>;
}

/** Uploads one segment at a time. When it falls behind, it drops the oldest. */
export function createUploadQueue({upload, release}: Options): UploadQueue {
  const queue: LiveSegment[] = [];
  let capacity = MAX_QUEUED_SEGMENTS;
  let controller: AbortController | undefined;
  let sending: Promise<void> | undefined;

  function dropOverflow() {
    queue.splice(0, Math.max(0, queue.length - capacity)).forEach(release);
  }

  async function sendQueuedSegments() {
    for (let segment = queue.shift(); segment; segment = queue.shift()) {
      controller = new AbortController();
      const timer = setTimeout(() => controller?.abort(), UPLOAD_TIMEOUT_MS);
      const isDelivered = await upload(segment, controller.signal);
      clearTimeout(timer);
      if (isDelivered) {
        release(segment);
      } else {
        queue.unshift(segment);
        dropOverflow();
        await delay(RETRY_DELAY_MS);
      }
    }
    sending = undefined;
  }

  return {
    add(segment) {
      queue.push(segment);
      sending ??= sendQueuedSegments();
      dropOverflow();
    },

    async close() {
      const timer = setTimeout(() => {
        capacity = 0;
        dropOverflow();
        controller?.abort();
      }, FLUSH_TIMEOUT_MS);
      await sending;
      clearTimeout(timer);
    },
  };
}
