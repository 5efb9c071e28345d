import {advanceSeconds, setUpLiveService, setUpService} from 'test/liveService';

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
