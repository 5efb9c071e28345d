import {createFakeCamera} from 'test/fakeCamera';
import {delay} from 'utils/delay';

import {
  INITIAL_CAMERA_SETTINGS,
  type LiveQuality,
  type LiveSegment,
  type LiveState,
  type LiveUploader,
  type SegmentReceipt,
} from '.';
import {createSegmentedLiveService} from './segmentedLiveService';

const advanceSeconds = (seconds: number) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

async function setUpService() {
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
async function setUpLiveService() {
  const context = await setUpService();
  await context.service.start();
  await advanceSeconds(4.001);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('starting', () => {
  it('is connecting until the first segment is delivered', async () => {
    const {service, states} = await setUpService();

    await service.start();
    await advanceSeconds(3.9);

    expect(states).toEqual(['connecting']);
  });

  it('is live once the first segment is delivered', async () => {
    const {states} = await setUpLiveService();

    expect(states).toEqual(['connecting', 'live']);
  });

  it('returns to idle when the server cannot be reached', async () => {
    const {service, server, states} = await setUpService();
    server.isReachable = false;

    await expect(service.start()).rejects.toThrow('Network request failed');

    expect(states).toEqual(['connecting', 'idle']);
  });

  it('opens one session when started twice', async () => {
    const {service, server} = await setUpService();

    await Promise.all([service.start(), service.start()]);

    expect(server.sessionCount).toBe(1);
  });

  it('numbers a new session from zero', async () => {
    const {service, getSequences} = await setUpLiveService();

    void service.stop();
    await service.start();
    await advanceSeconds(4.1);

    expect(getSequences()).toEqual([0, 0]);
  });
});

describe('while live', () => {
  it('uploads 4-second segments back to back', async () => {
    const {server} = await setUpLiveService();

    await advanceSeconds(8);

    const startTimes = server.segments.map(({startedAtMs}) => startedAtMs);
    expect(startTimes.map(time => time - Math.min(...startTimes))).toEqual([
      0, 4000, 8000,
    ]);
  });

  it('deletes each uploaded file', async () => {
    const {server, deletedUris} = await setUpLiveService();

    await advanceSeconds(8);

    expect(deletedUris).toEqual(server.segments.map(({uri}) => uri));
  });

  it('reports the viewer count', async () => {
    const {service, server} = await setUpLiveService();
    const listener = jest.fn();
    service.viewerCount(listener);
    server.viewerCount = 12;

    await advanceSeconds(4);

    expect(listener).toHaveBeenLastCalledWith(12);
  });

  it('mutes without waiting for the segment to end', async () => {
    const {service, camera} = await setUpLiveService();
    await advanceSeconds(1);

    await service.setCameraControls({facing: 'back', isMuted: true});
    await advanceSeconds(0);

    expect(camera.settings?.isMuted).toBe(true);
  });

  it('discards a segment that a flip cut to under half a second', async () => {
    const {service, getSequences} = await setUpLiveService();

    await service.setCameraControls({facing: 'front', isMuted: false});
    await advanceSeconds(4.1);

    expect(getSequences()).toEqual([0, 2]);
  });

  it('does not send a rejected segment again', async () => {
    const {server, getSequences} = await setUpLiveService();
    server.status = 'rejected';

    await advanceSeconds(8);

    expect(getSequences()).toEqual([0, 1, 2]);
  });

  it('ends when the server has ended the session', async () => {
    const {server, states} = await setUpLiveService();
    server.status = 'sessionEnded';

    await advanceSeconds(4);

    expect(states.at(-1)).toBe('ended');
  });
});

describe('on a weak connection', () => {
  it('reports weak quality', async () => {
    const {server, qualities} = await setUpLiveService();
    server.uploadMs = 3500;

    await advanceSeconds(8);

    expect(qualities).toEqual(['good', 'weak']);
  });

  it('lowers the resolution one step at a time', async () => {
    const {server} = await setUpLiveService();
    server.uploadMs = 3500;

    await advanceSeconds(24);

    const resolutions = server.segments.map(({resolution}) => resolution);
    expect(resolutions.slice(2)).toEqual(['720p', '480p', '480p', '360p']);
  });

  it('raises the resolution after recovery', async () => {
    const {server, camera} = await setUpLiveService();
    server.uploadMs = 3500;
    await advanceSeconds(24);

    server.uploadMs = 100;
    await advanceSeconds(40);

    expect(camera.settings?.resolution).toBe('720p');
  });

  it('gives up an upload that stalls', async () => {
    const {server, getSequences} = await setUpLiveService();
    server.uploadMs = 600_000;
    await advanceSeconds(5);

    server.uploadMs = 0;
    await advanceSeconds(13);

    expect(getSequences()).toEqual([0, 3, 4]);
  });
});

describe('without a connection', () => {
  async function setUpOfflineService() {
    const context = await setUpLiveService();
    context.server.isReachable = false;
    return context;
  }

  it('reports lost quality after two failed uploads', async () => {
    const {qualities} = await setUpOfflineService();

    await advanceSeconds(5);

    expect(qualities).toEqual(['good', 'weak', 'lost']);
  });

  it.each([
    [29, 'live'],
    [31, 'reconnecting'],
    [119, 'reconnecting'],
    [121, 'ended'],
  ])('after %i s is %s', async (seconds, expectedState) => {
    const {states} = await setUpOfflineService();

    await advanceSeconds(seconds);

    expect(states.at(-1)).toBe(expectedState);
  });

  it('is live again when the connection returns', async () => {
    const {server, states} = await setUpOfflineService();
    await advanceSeconds(60);

    server.isReachable = true;
    await advanceSeconds(2);

    expect(states).toEqual(['connecting', 'live', 'reconnecting', 'live']);
  });

  it('sends a segment again after a short outage', async () => {
    const {server, getSequences} = await setUpOfflineService();
    await advanceSeconds(5);

    server.isReachable = true;
    await advanceSeconds(2);

    expect(getSequences()).toEqual([0, 1]);
  });

  it('resumes with the newest two segments after a long outage', async () => {
    const {server, getSequences} = await setUpOfflineService();
    await advanceSeconds(41);

    server.isReachable = true;
    await advanceSeconds(2);

    expect(getSequences()).toEqual([0, 9, 10]);
  });

  it('leaves no file behind once it has ended', async () => {
    const {deletedUris} = await setUpOfflineService();

    await advanceSeconds(130);

    expect(new Set(deletedUris).size).toBe(32);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('when the camera is taken', () => {
  it('records nothing during a call', async () => {
    const {camera, getSequences} = await setUpLiveService();
    await advanceSeconds(2);

    camera.setInterrupted(true);
    await advanceSeconds(20);

    expect(getSequences()).toEqual([0, 1]);
  });

  it('resumes after a call', async () => {
    const {camera, states} = await setUpLiveService();
    camera.setInterrupted(true);
    await advanceSeconds(45);

    camera.setInterrupted(false);
    await advanceSeconds(5);

    expect(states).toEqual(['connecting', 'live', 'reconnecting', 'live']);
  });

  it('ends after the app was suspended for 2 minutes', async () => {
    const {camera, states} = await setUpLiveService();
    camera.setInterrupted(true);

    jest.setSystemTime(Date.now() + 120_000);
    await advanceSeconds(1);

    expect(states.at(-1)).toBe('ended');
  });

  it('resumes after a recorder error', async () => {
    const {camera, getSequences} = await setUpLiveService();
    camera.error = new Error('Encoder is busy');
    await advanceSeconds(6);

    camera.error = null;
    await advanceSeconds(5);

    expect(getSequences()).toEqual([0, 1, 2]);
  });
});

describe('stopping', () => {
  it('delivers the unfinished segment', async () => {
    const {service, server} = await setUpLiveService();
    await advanceSeconds(2);

    void service.stop();
    await advanceSeconds(10);

    expect(
      server.segments.map(({durationMs}) => Math.round(durationMs / 1000)),
    ).toEqual([4, 2]);
  });

  it('does not return to live when that segment is delivered', async () => {
    const {service, states} = await setUpLiveService();
    await advanceSeconds(2);

    void service.stop();
    await advanceSeconds(10);

    expect(states).toEqual(['connecting', 'live', 'ended']);
  });

  it('closes a session that was still being opened', async () => {
    const {service, server} = await setUpService();

    await Promise.all([service.start(), service.stop()]);

    expect(server.closedSessionCount).toBe(1);
  });
});

it('flips the camera before a broadcast', async () => {
  const {service, camera} = await setUpService();

  await service.setCameraControls({facing: 'front', isMuted: false});

  expect(camera.settings?.facing).toBe('front');
});
