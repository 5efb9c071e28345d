import {act, fireEvent, screen} from '@testing-library/react-native';
import Video from 'react-native-video';

import type {RoundSnapshot, Schemas} from 'data/api/types';
import {cacheEntitlement} from 'test/billingApi';
import {
  buildCardScores,
  buildSnapshot,
  buildUuid,
  ROUND_ID,
} from 'test/factories';
import {pressButton} from 'test/pressButton';
import {renderScene, type RenderOptions} from 'test/renderScene';

const SCORED_AT_MS = Date.now() - 5000;
const SCORES = buildCardScores('A').map(score => ({
  ...score,
  updatedAt: new Date(SCORED_AT_MS).toISOString(),
}));

function buildLive(state: Schemas['LiveSummary']['state']) {
  const startedAt = new Date().toISOString();
  return {
    id: buildUuid(400),
    state,
    startedAt,
    playlistUrl: '/live/room/playlist.m3u8',
  };
}

function renderTab(
  snapshot: RoundSnapshot,
  prepare?: RenderOptions['prepare'],
) {
  return renderScene(
    'Round',
    {roundId: ROUND_ID, tab: 'stream'},
    {rounds: [snapshot], prepare},
  );
}

function renderAsViewer(overrides: Parameters<typeof buildSnapshot>[0] = {}) {
  return renderTab(
    buildSnapshot({role: 'viewer', live: buildLive('live'), ...overrides}),
  );
}

function playAt(programTimeMs: number) {
  for (const currentTime of [8, 8.5]) {
    fireEvent(screen.UNSAFE_getByType(Video), 'progress', {
      currentTime,
      currentPlaybackTime: programTimeMs,
    });
  }
}

describe('the host', () => {
  it('meets the Paywall without a subscription', async () => {
    const {navigation} = await renderTab(buildSnapshot());

    await pressButton('Go Live');

    expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
  });

  it('opens Go Live with a subscription', async () => {
    await renderTab(buildSnapshot(), cacheEntitlement);

    await pressButton('Go Live');

    expect(
      await screen.findByRole('button', {name: 'Start stream'}),
    ).toBeOnTheScreen();
  });

  it('can go live again while a dead stream is still reconnecting', async () => {
    await renderTab(buildSnapshot({live: buildLive('reconnecting')}));

    expect(
      await screen.findByRole('button', {name: 'Go Live'}),
    ).toBeOnTheScreen();
  });
});

describe('a viewer', () => {
  it('is not offered Go Live', async () => {
    await renderAsViewer({live: null});

    expect(await screen.findByText('Nobody is live')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Go Live'})).toBeNull();
  });

  it.each([
    ['connecting', 'Going live'],
    ['live', 'Joining the stream'],
    ['reconnecting', 'Reconnecting'],
    ['ended', 'The stream has ended'],
  ] as const)('sees that the stream is %s', async (state, expectedText) => {
    await renderAsViewer({live: buildLive(state)});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("plays the server's playlist, muted at first", async () => {
    await renderAsViewer();

    expect(screen.UNSAFE_getByType(Video).props).toMatchObject({
      source: {uri: 'https://twodown.test/live/room/playlist.m3u8'},
      muted: true,
    });
  });

  it.each([
    [720, 1280, 'cover'],
    [1280, 720, 'contain'],
  ])(
    'sees a %i x %i picture with resize mode %s',
    async (width, height, expectedMode) => {
      await renderAsViewer();

      fireEvent(screen.UNSAFE_getByType(Video), 'load', {
        naturalSize: {width, height},
      });

      expect(screen.UNSAFE_getByType(Video).props.resizeMode).toBe(
        expectedMode,
      );
    },
  );

  it('turns the sound on', async () => {
    await renderAsViewer();

    await pressButton('Turn sound on');

    expect(screen.UNSAFE_getByType(Video).props.muted).toBe(false);
  });

  it('keeps the scoreboard in full screen', async () => {
    await renderAsViewer({holeWinners: 'AA'});

    await pressButton('Full screen');

    expect(
      screen.getByRole('button', {name: 'Exit full screen'}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: /Alex/})).toBeOnTheScreen();
  });

  it('sees the viewer count change', async () => {
    const {fakeApi} = await renderAsViewer();

    act(() => fakeApi.emit({type: 'viewers', revision: 1, viewerCount: 7}));

    expect(screen.getByRole('img', {name: '7 watching'})).toBeOnTheScreen();
  });

  it('downloads no video on another tab', async () => {
    await renderAsViewer();

    fireEvent.press(screen.getByRole('tab', {name: 'Scorecard'}));

    expect(screen.UNSAFE_queryByType(Video)).toBeNull();
  });

  it('does not see a score before the picture reaches it', async () => {
    await renderAsViewer({scores: SCORES});

    playAt(SCORED_AT_MS - 1);

    expect(screen.queryByText('A 1 UP')).toBeNull();
  });

  it('sees a score once the picture reaches it', async () => {
    await renderAsViewer({scores: SCORES});

    playAt(SCORED_AT_MS);

    expect(screen.getByText('A 1 UP')).toBeOnTheScreen();
  });
});
