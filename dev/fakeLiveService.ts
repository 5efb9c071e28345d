import {INITIAL_CAMERA_SETTINGS} from 'services/camera';
import type {LiveQuality, LiveServiceFactory, LiveState} from 'services/live';
import {createEmitter} from 'utils/createEmitter';

type Step = {
  atSeconds: number;
  state: LiveState;
  quality: LiveQuality;
  viewerCount: number;
};

/** A good start, a weak spell, then an outage that lasts until the stream ends. */
const STEPS: Step[] = [
  {atSeconds: 2, state: 'live', quality: 'good', viewerCount: 1},
  {atSeconds: 10, state: 'live', quality: 'good', viewerCount: 12},
  {atSeconds: 30, state: 'live', quality: 'weak', viewerCount: 9},
  {atSeconds: 45, state: 'live', quality: 'lost', viewerCount: 9},
  {atSeconds: 75, state: 'reconnecting', quality: 'lost', viewerCount: 9},
  {atSeconds: 165, state: 'ended', quality: 'lost', viewerCount: 0},
];

/** Steps through every state on a timer. It records and sends nothing. */
export const createFakeLiveService: LiveServiceFactory = camera => {
  const states = createEmitter<LiveState>();
  const qualities = createEmitter<LiveQuality>();
  const viewerCounts = createEmitter<number>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  function emitStep({state, quality, viewerCount}: Step) {
    states.emit(state);
    qualities.emit(quality);
    viewerCounts.emit(viewerCount);
  }

  return {
    async start() {
      states.emit('connecting');
      timers = STEPS.map(step =>
        setTimeout(() => emitStep(step), step.atSeconds * 1000),
      );
    },
    async stop() {
      timers.forEach(clearTimeout);
      states.emit('ended');
    },
    setCameraControls: controls =>
      camera.configure({...INITIAL_CAMERA_SETTINGS, ...controls}),
    onState: states.subscribe,
    onQuality: qualities.subscribe,
    viewerCount: viewerCounts.subscribe,
  };
};
