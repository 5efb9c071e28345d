import {createEmitter} from 'utils/createEmitter';

import {INITIAL_CAMERA_SETTINGS} from '../camera';
import type {
  CameraControls,
  LiveQuality,
  LiveServiceFactory,
  LiveState,
} from '.';
import {startBroadcast, type Broadcast} from './broadcast';

/** Broadcasts by uploading short recordings, which the server packages as HLS. */
export const createSegmentedLiveService: LiveServiceFactory = (
  camera,
  uploader,
) => {
  const states = createEmitter<LiveState>();
  const qualities = createEmitter<LiveQuality>();
  const viewerCounts = createEmitter<number>();
  let state: LiveState = 'idle';
  let controls: CameraControls = INITIAL_CAMERA_SETTINGS;
  let broadcast: Broadcast | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  const isActive = () => state !== 'idle' && state !== 'ended';

  function setState(nextState: LiveState) {
    if (nextState !== state) {
      state = nextState;
      states.emit(state);
    }
  }

  /** The camera and the server each take one session at a time, so operations never overlap. */
  function runSerially(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function connect() {
    const connection = await uploader.connect();
    broadcast = startBroadcast({
      camera,
      connection,
      getControls: () => controls,
      deleteFile: uploader.deleteFile,
      onState: setState,
      onQuality: qualities.emit,
      onViewerCount: viewerCounts.emit,
      onLost: stop,
    });
  }

  async function start() {
    if (isActive()) {
      return;
    }
    setState('connecting');
    try {
      await runSerially(connect);
    } catch (error) {
      setState('idle');
      throw error;
    }
  }

  async function stop() {
    if (!isActive()) {
      return;
    }
    setState('ended');
    await runSerially(async () => {
      await broadcast?.stop();
      broadcast = undefined;
    });
  }

  function setCameraControls(nextControls: CameraControls) {
    controls = nextControls;
    broadcast?.applyControls();
    return runSerially(async () => {
      if (!broadcast) {
        await camera.configure({...INITIAL_CAMERA_SETTINGS, ...controls});
      }
    });
  }

  return {
    start,
    stop,
    setCameraControls,
    onState: states.subscribe,
    onQuality: qualities.subscribe,
    viewerCount: viewerCounts.subscribe,
  };
};
