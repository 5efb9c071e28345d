import {AppState, type AppStateStatus} from 'react-native';
import {isValidFile} from 'react-native-video-trim';
import {VisionCamera} from 'react-native-vision-camera';

import type {CameraSettings} from '../camera';
import {nativeCameraService} from './camera';

jest.mock('react-native-video-trim', () => ({isValidFile: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  CommonDynamicRanges: {},
  VisionCamera: {},
}));

const SETTINGS: CameraSettings = {
  facing: 'back',
  isMuted: false,
  resolution: '720p',
};

/** Stands in for vision-camera's native objects, and exposes the callbacks that they receive. */
function mockVisionCamera() {
  const subscription = {remove: jest.fn()};
  const recorder = {
    filePath: '/tmp/my clip.mov',
    startRecording: jest.fn(),
    stopRecording: jest.fn(async () => finishRecording()),
  };
  const videoOutput = {
    createRecorder: jest.fn(async () => recorder),
    outputOrientation: 'up',
  };
  const session = {
    configure: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    addOnInterruptionStartedListener: jest.fn().mockReturnValue(subscription),
    addOnInterruptionEndedListener: jest.fn().mockReturnValue(subscription),
  };
  const orientationManager = {
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  };
  const createVideoOutput = jest.fn().mockReturnValue(videoOutput);
  const addAppStateListener = jest.fn().mockReturnValue(subscription);
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation(addAppStateListener);
  Object.assign(VisionCamera, {
    createCameraSession: async () => session,
    createPreviewOutput: () => ({}),
    createVideoOutput,
    createOrientationManager: () => orientationManager,
  });

  function finishRecording() {
    recorder.startRecording.mock.lastCall[0]();
  }

  return {
    recorder,
    videoOutput,
    session,
    createVideoOutput,
    finishRecording,
    failRecording: (error: Error) =>
      recorder.startRecording.mock.lastCall[1](error),
    startInterruption: () =>
      session.addOnInterruptionStartedListener.mock.lastCall[0](),
    endInterruption: () =>
      session.addOnInterruptionEndedListener.mock.lastCall[0](),
    setAppState: (state: AppStateStatus) =>
      addAppStateListener.mock.lastCall[1](state),
    rotateDevice: (orientation: string) =>
      orientationManager.startOrientationUpdates.mock.lastCall[0](orientation),
  };
}

async function openSession() {
  const native = mockVisionCamera();
  return {native, session: await nativeCameraService.openSession(SETTINGS)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it.each([
    ['authorized', 'authorized', 'granted'],
    ['authorized', 'denied', 'denied'],
    ['restricted', 'not-determined', 'denied'],
    ['authorized', 'not-determined', 'undetermined'],
  ])(
    'with camera %s and microphone %s is %s',
    async (camera, microphone, expected) => {
      Object.assign(VisionCamera, {
        cameraPermissionStatus: camera,
        microphonePermissionStatus: microphone,
      });

      expect(await nativeCameraService.getPermission()).toBe(expected);
    },
  );

  it('is denied when the user refuses only the microphone', async () => {
    Object.assign(VisionCamera, {
      requestCameraPermission: async () => true,
      requestMicrophonePermission: async () => false,
    });

    expect(await nativeCameraService.requestPermission()).toBe('denied');
  });
});

describe('configure', () => {
  it('leaves the session alone when the settings are unchanged', async () => {
    const {native, session} = await openSession();

    await session.configure({...SETTINGS});

    expect(native.session.configure).toHaveBeenCalledTimes(1);
  });

  it('creates an output for the new resolution and microphone setting', async () => {
    const {native, session} = await openSession();

    await session.configure({...SETTINGS, isMuted: true, resolution: '360p'});

    expect(native.createVideoOutput).toHaveBeenLastCalledWith({
      targetResolution: {width: 360, height: 640},
      targetBitRate: 600_000,
      enableAudio: false,
    });
  });
});

describe('recording', () => {
  it('leaves the duration limit to the native recorder', async () => {
    const {native, session} = await openSession();

    await session.startRecording(30);

    expect(native.videoOutput.createRecorder).toHaveBeenCalledWith({
      maxDuration: 30,
    });
  });

  it('resolves to the file URI and the elapsed time after a stop', async () => {
    const {session} = await openSession();
    const recording = await session.startRecording(30);
    jest.advanceTimersByTime(7000);

    recording.stop();

    expect(await recording.finished).toEqual({
      uri: 'file:///tmp/my%20clip.mov',
      durationSeconds: 7,
    });
  });

  it('ignores a stop after the recording has ended', async () => {
    const {native, session} = await openSession();
    const recording = await session.startRecording(4);
    native.finishRecording();
    await recording.finished;

    recording.stop();

    expect(native.recorder.stopRecording).not.toHaveBeenCalled();
  });

  it('follows the way the phone is held', async () => {
    const {native, session} = await openSession();
    native.rotateDevice('left');

    await session.startRecording(30);

    expect(native.videoOutput.outputOrientation).toBe('left');
  });

  it('keeps a playable file after a recorder error', async () => {
    jest
      .mocked(isValidFile)
      .mockResolvedValue({isValid: true, fileType: 'video', duration: 5500});
    const {native, session} = await openSession();
    const recording = await session.startRecording(30);

    native.failRecording(new Error('Recording stopped'));

    expect(await recording.finished).toMatchObject({durationSeconds: 5.5});
  });

  it('rejects after a recorder error that left no playable file', async () => {
    jest
      .mocked(isValidFile)
      .mockResolvedValue({isValid: false, fileType: 'unknown', duration: -1});
    const {native, session} = await openSession();
    const recording = await session.startRecording(30);

    native.failRecording(new Error('Disk full'));

    await expect(recording.finished).rejects.toThrow('Disk full');
  });
});

describe('interruption', () => {
  it('stops the recording when the app moves to the background', async () => {
    const {native, session} = await openSession();
    await session.startRecording(30);

    native.setAppState('background');

    expect(native.recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('lasts until both the camera and the app are back', async () => {
    const {native, session} = await openSession();
    const listener = jest.fn();
    session.onInterruption(listener);

    native.startInterruption();
    native.setAppState('background');
    native.setAppState('active');
    expect(listener.mock.calls).toEqual([[true]]);

    native.endInterruption();
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

it('releases the camera on close', async () => {
  const {native, session} = await openSession();

  await session.close();

  expect(native.session.stop).toHaveBeenCalled();
  expect(native.session.configure).toHaveBeenLastCalledWith([]);
});
