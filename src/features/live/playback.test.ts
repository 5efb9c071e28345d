import type {LiveState} from 'services/live';

import {
  createPlaybackController,
  IDLE_PLAYBACK,
  LOAD_TIMEOUT_MS,
  PLAYLIST_POLL_INTERVAL_MS,
  STALL_TIMEOUT_MS,
} from './playback';

const PLAYLIST_URL = 'https://api.test/live/room/playlist.m3u8';

function setUpController() {
  const view = {playback: IDLE_PLAYBACK};
  const controller = createPlaybackController(playback => {
    view.playback = playback;
  });
  const setState = (state: LiveState, isVisible = true) =>
    controller.update({state, playlistUrl: PLAYLIST_URL}, isVisible);
  return {controller, view, setState};
}

function setUpPlayingController() {
  const context = setUpController();
  context.setState('live');
  context.controller.reportPosition(8);
  context.controller.reportPosition(8.5);
  return context;
}

function servePlaylist(text: string) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response(text));
}

beforeEach(() => {
  jest.useFakeTimers();
  servePlaylist('0.ts');
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each(['connecting', 'reconnecting', 'ended'] as const)(
  'mounts no player for a stream that is %s',
  state => {
    const {view, setState} = setUpController();

    setState(state);

    expect(view.playback).toEqual({status: state, playlistUrl: null});
  },
);

it('mounts a player for a live stream', () => {
  const {view, setState} = setUpController();

  setState('live');

  expect(view.playback).toEqual({status: 'loading', playlistUrl: PLAYLIST_URL});
});

it('is playing once the position advances', () => {
  const {view} = setUpPlayingController();

  expect(view.playback.status).toBe('playing');
});

it('keeps playing when a snapshot repeats the state', () => {
  const {view, setState} = setUpPlayingController();

  setState('live');

  expect(view.playback.status).toBe('playing');
});

it('unmounts the player while it is off screen', () => {
  const {view, setState} = setUpPlayingController();

  setState('live', false);

  expect(view.playback.playlistUrl).toBeNull();
});

it('unmounts a player whose position has stalled', () => {
  const {controller, view} = setUpPlayingController();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  controller.reportPosition(8.5);
  jest.advanceTimersByTime(1);

  expect(view.playback).toEqual({status: 'reconnecting', playlistUrl: null});
});

it('unmounts a player that never starts', () => {
  const {view, setState} = setUpController();
  setState('live');

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  expect(view.playback.status).toBe('reconnecting');
});

it('does not replay old segments after a failure', async () => {
  const {controller, view} = setUpPlayingController();

  controller.reportStopped();
  await jest.advanceTimersByTimeAsync(5 * PLAYLIST_POLL_INTERVAL_MS);

  expect(view.playback.playlistUrl).toBeNull();
});

it('remounts the player when segments resume', async () => {
  const {controller, view} = setUpPlayingController();
  controller.reportStopped();
  await jest.advanceTimersByTimeAsync(0);

  servePlaylist('0.ts 1.ts');
  await jest.advanceTimersByTimeAsync(PLAYLIST_POLL_INTERVAL_MS);

  expect(view.playback).toEqual({status: 'loading', playlistUrl: PLAYLIST_URL});
});

it('stops polling the playlist when the stream ends', () => {
  const {controller, setState} = setUpPlayingController();
  controller.reportStopped();

  setState('ended');

  expect(jest.getTimerCount()).toBe(0);
});

it('plays the last seconds after the host has stopped', () => {
  const {view, setState} = setUpPlayingController();

  setState('ended');

  expect(view.playback.status).toBe('playing');
});

it('ends when the last seconds have played', () => {
  const {controller, view, setState} = setUpPlayingController();
  setState('ended');

  controller.reportStopped();

  expect(view.playback).toEqual({status: 'ended', playlistUrl: null});
});
