import {advanceSeconds, setUpLiveService} from 'test/liveService';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
