import type {CameraSession} from '../camera';
import {
  ENDED_TIMEOUT_MS,
  RECONNECTING_TIMEOUT_MS,
  type CameraControls,
  type LiveConnection,
  type LiveQuality,
  type LiveSegment,
} from '.';
import {adaptResolution, INITIAL_ADAPTATION} from './adaptiveResolution';
import {SEGMENT_DURATION_MS, startSegmentRecorder} from './segmentRecorder';
import {createUploadQueue} from './uploadQueue';

const LOST_TIMEOUT_MS = 3 * SEGMENT_DURATION_MS;
const FAILURES_UNTIL_LOST = 2;
const MIN_SEGMENT_DURATION_MS = 500;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;

interface Options {
  camera: CameraSession;
  connection: LiveConnection;
  getControls: () => CameraControls;
  deleteFile: (uri: string) => Promise<void>;
  onState: (state: 'live' | 'reconnecting') => void;
  onQuality: (quality: LiveQuality) => void;
  onViewerCount: (viewerCount: number) => void;
  /** The server ended the session, or no video was delivered for ENDED_TIMEOUT_MS. */
  onLost: () => void;
}

export interface Broadcast {
  applyControls(): void;
  /** No callback is called after this. */
  stop(): Promise<void>;
}

/** Records and uploads the segments of one session. */
export function startBroadcast(options: Options): Broadcast {
  const {camera, connection} = options;
  let adaptation = INITIAL_ADAPTATION;
  let lastDeliveryTime = Date.now();
  let failureCount = 0;
  let isStopped = false;

  function recordUploadTime({resolution}: LiveSegment, uploadMs: number) {
    adaptation = adaptResolution(adaptation, {
      resolution,
      uploadRatio: uploadMs / SEGMENT_DURATION_MS,
    });
  }

  async function upload(segment: LiveSegment, signal: AbortSignal) {
    const startTime = Date.now();
    const receipt = await connection
      .uploadSegment(segment, signal)
      .catch(() => null);
    if (isStopped) {
      return receipt !== null;
    }
    if (!receipt) {
      recordUploadTime(segment, Infinity);
      failureCount += 1;
      options.onQuality(failureCount < FAILURES_UNTIL_LOST ? 'weak' : 'lost');
      return false;
    }
    if (receipt.status === 'sessionEnded') {
      options.onLost();
      return true;
    }
    if (receipt.status === 'rejected') {
      // A lower resolution may fit the server's size limit.
      recordUploadTime(segment, Infinity);
      return true;
    }
    failureCount = 0;
    lastDeliveryTime = Date.now();
    recordUploadTime(segment, lastDeliveryTime - startTime);
    options.onState('live');
    options.onQuality(
      adaptation.resolution === INITIAL_ADAPTATION.resolution ? 'good' : 'weak',
    );
    options.onViewerCount(receipt.viewerCount);
    return true;
  }

  function release({uri}: LiveSegment) {
    // The system clears a temporary file that could not be deleted.
    options.deleteFile(uri).catch(() => {});
  }

  // Compares clock times, because timers do not run while the app is suspended.
  function checkTimeouts() {
    const elapsedMs = Date.now() - lastDeliveryTime;
    if (elapsedMs >= ENDED_TIMEOUT_MS) {
      options.onLost();
      return;
    }
    if (elapsedMs >= RECONNECTING_TIMEOUT_MS) {
      options.onState('reconnecting');
    }
    if (elapsedMs >= LOST_TIMEOUT_MS) {
      options.onQuality('lost');
    }
  }

  const queue = createUploadQueue({upload, release});
  const recorder = startSegmentRecorder({
    camera,
    getSettings: () => ({
      ...options.getControls(),
      resolution: adaptation.resolution,
    }),
    onSegment: segment =>
      segment.durationMs < MIN_SEGMENT_DURATION_MS
        ? release(segment)
        : queue.add(segment),
  });
  const timer = setInterval(checkTimeouts, TIMEOUT_CHECK_INTERVAL_MS);

  return {
    applyControls: recorder.restartSegment,

    async stop() {
      isStopped = true;
      clearInterval(timer);
      await recorder.stop();
      await queue.close();
      // If the request is lost, the server ends the session after ENDED_TIMEOUT_MS.
      await connection.close().catch(() => {});
    },
  };
}
