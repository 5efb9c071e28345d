import {INITIAL_CAMERA_SETTINGS} from 'services/camera';
import type {
  LiveQuality,
  LiveSegment,
  LiveState,
  LiveUploader,
  SegmentReceipt,
} from 'services/live';
import {createSegmentedLiveService} from 'services/live/segmentedLiveService';
import {delay} from 'utils/delay';

import {createFakeCamera} from './fakeCamera';

export const advanceSeconds = (seconds: number) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

/** The real LiveService on a fake camera and a scripted server. It needs fake timers. */
export async function setUpService() {
  const camera = createFakeCamera();
  const server = {
    isReachable: true,
    status: 'accepted' as SegmentReceipt['status'],
    uploadMs: 0,
    viewerCount: 0,
    sessionCount: 0,
    closedSessionCount: 0,
    segments: [] as LiveSegment[],
  };
  const deletedUris: string[] = [];

  function assertReachable() {
    if (!server.isReachable) {
      throw new Error('Network request failed');
    }
  }

  const uploader: LiveUploader = {
    deleteFile: async uri => {
      deletedUris.push(uri);
    },
    async connect() {
      assertReachable();
      server.sessionCount += 1;
      return {
        async uploadSegment(segment, signal) {
          assertReachable();
          await new Promise((resolve, reject) => {
            signal.addEventListener('abort', reject);
            void delay(server.uploadMs).then(resolve);
          });
          server.segments.push(segment);
          return {status: server.status, viewerCount: server.viewerCount};
        },
        async close() {
          assertReachable();
          server.closedSessionCount += 1;
        },
      };
    },
  };

  const session = await camera.openSession(INITIAL_CAMERA_SETTINGS);
  const service = createSegmentedLiveService(session, uploader);
  const states: LiveState[] = [];
  const qualities: LiveQuality[] = [];
  service.onState(state => states.push(state));
  service.onQuality(quality => qualities.push(quality));
  const getSequences = () => server.segments.map(({sequence}) => sequence);
  return {
    service,
    camera,
    server,
    deletedUris,
    states,
    qualities,
    getSequences,
  };
}

/** Returns just after the first segment is delivered. */
export async function setUpLiveService() {
  const context = await setUpService();
  await context.service.start();
  await advanceSeconds(4.001);
  return context;
}
