import {ApiError} from 'data/api/ApiError';

import type {Backoff} from './backoff';

/** A list of writes that must reach the server in order. */
export interface Queue {
  key: string;
  /** Settles the first write, accepted or refused. Rejects to have it retried. */
  sendNext(): Promise<void>;
}

interface OutboxOptions {
  /** Lists the queues that have a write to send now. */
  getReadyQueues(): Queue[];
  backoff: Backoff;
  /** Receives failures other than a failed request. */
  reportError(error: unknown): void;
}

/** Sends one write at a time from each queue. Queues never wait for each other. */
export function createOutbox({
  getReadyQueues,
  backoff,
  reportError,
}: OutboxOptions) {
  const sendingKeys = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function scheduleRetry(key: string, error: unknown) {
    const failureCount = (failureCounts.get(key) ?? 0) + 1;
    failureCounts.set(key, failureCount);
    let delayMs = backoff(failureCount);
    if (error instanceof ApiError) {
      delayMs = Math.max(delayMs, error.retryAfterMs);
    } else {
      reportError(error);
    }
    const timer = setTimeout(() => {
      retryTimers.delete(key);
      flush();
    }, delayMs);
    retryTimers.set(key, timer);
  }

  async function sendFromQueue({key, sendNext}: Queue) {
    sendingKeys.add(key);
    try {
      await sendNext();
      failureCounts.delete(key);
    } catch (error) {
      if (!isStopped) {
        scheduleRetry(key, error);
      }
    }
    sendingKeys.delete(key);
    flush();
  }

  /** Starts each ready queue that is neither sending nor waiting to retry. */
  function flush() {
    if (isStopped) {
      return;
    }
    for (const queue of getReadyQueues()) {
      if (!sendingKeys.has(queue.key) && !retryTimers.has(queue.key)) {
        void sendFromQueue(queue);
      }
    }
  }

  function cancelRetries() {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
    failureCounts.clear();
  }

  return {
    flush,
    /** Cuts every backoff short, as when the connection returns. */
    retryNow() {
      cancelRetries();
      flush();
    },
    stop() {
      isStopped = true;
      cancelRetries();
    },
  };
}
