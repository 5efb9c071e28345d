import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import Video from 'react-native-video';

import type {Role} from 'data/api/types';
import {MomentUploadProvider, type Moment} from 'features/moments';
import {cacheEntitlement} from 'test/billingApi';
import {buildSnapshot, buildUuid, ROUND_ID} from 'test/factories';
import {createFakeApi, failWithNetworkError} from 'test/fakeApi';
import {createFakeFiles} from 'test/fakeFiles';
import {
  buildMoment,
  buildRefusalResponse,
  queueClip,
  UPLOAD_ID,
} from 'test/momentFactories';
import {pressButton} from 'test/pressButton';
import {renderElement, renderScene} from 'test/renderScene';

import {MomentsTab} from '.';

const PLAYER_MEMBER_ID = buildUuid(300);
const TAB = (
  <MomentUploadProvider>
    <MomentsTab roundId={ROUND_ID} isActive />
  </MomentUploadProvider>
);

async function renderTab(moments: Moment[] = [], role: Role = 'host') {
  const fakeApi = createFakeApi();
  const files = createFakeFiles();
  const setMoments = (newMoments: Moment[]) =>
    fakeApi.on('GET /rounds/:code/moments', () => ({
      moments: newMoments,
      nextBefore: null,
    }));
  setMoments(moments);
  const app = await renderElement(TAB, {
    rounds: [buildSnapshot({role})],
    services: {files},
    fakeApi,
  });
  await screen.findByText(moments[0]?.caption ?? 'No Moments yet');
  return {...app, files, setMoments};
}

describe('the feed', () => {
  it('shows each Moment’s author, hole, caption and duration', async () => {
    await renderTab([buildMoment({caption: 'Holed it'})]);

    for (const text of ['Morgan', 'Hole 7', 'Holed it', '0:12']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('adds a Moment when its event arrives', async () => {
    const {fakeApi, setMoments} = await renderTab();
    const moment = buildMoment({sequence: 2});

    setMoments([moment]);
    act(() =>
      fakeApi.emit({type: 'moment', revision: 2, momentId: moment.id, moment}),
    );

    expect(await screen.findByText('Caption 2')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const fakeApi = createFakeApi();
    fakeApi.on('GET /rounds/:code/moments', ({query}) =>
      query.get('before') === '5'
        ? {moments: [buildMoment({sequence: 4})], nextBefore: null}
        : {moments: [buildMoment({sequence: 5})], nextBefore: 5},
    );
    await renderElement(TAB, {
      rounds: [buildSnapshot()],
      fakeApi,
    });
    await screen.findByText('Caption 5');

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText('Caption 4')).toBeOnTheScreen();
  });

  it('offers a retry when it fails to load', async () => {
    const fakeApi = createFakeApi();
    fakeApi.on('GET /rounds/:code/moments', failWithNetworkError);
    await renderElement(TAB, {
      rounds: [buildSnapshot()],
      fakeApi,
    });
    await screen.findByText('Moments didn’t load');

    fakeApi.on('GET /rounds/:code/moments', () => ({
      moments: [buildMoment()],
      nextBefore: null,
    }));
    await pressButton('Try again');

    expect(await screen.findByText('Caption 1')).toBeOnTheScreen();
  });

  it('does not offer a viewer the recorder', async () => {
    await renderTab([], 'viewer');

    expect(screen.queryByRole('button', {name: 'Record a Moment'})).toBeNull();
  });

  it('shows the Paywall to a host without a subscription', async () => {
    const {navigation} = await renderScene(
      'Round',
      {roundId: ROUND_ID, tab: 'moments'},
      {rounds: [buildSnapshot()]},
    );

    await pressButton('Record a Moment');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Paywall'),
    );
  });
});

describe('playback', () => {
  it('plays the clip from the server', async () => {
    await renderTab([buildMoment()]);

    await pressButton(/^Play Morgan’s Moment/);

    expect(screen.UNSAFE_getByType(Video).props.source).toEqual({
      uri: 'https://twodown.test/media/moments/1/video.mp4',
    });
  });

  it('explains a clip that fails to play', async () => {
    await renderTab([buildMoment()]);
    await pressButton(/^Play Morgan’s Moment/);

    fireEvent(screen.UNSAFE_getByType(Video), 'error');

    expect(screen.getByText('This clip won’t play')).toBeOnTheScreen();
  });

  it('closes when another scene opens over the round', async () => {
    const fakeApi = createFakeApi();
    fakeApi.on('GET /rounds/:code/moments', () => ({
      moments: [buildMoment()],
      nextBefore: null,
    }));
    const {navigation} = await renderScene(
      'Round',
      {roundId: ROUND_ID, tab: 'moments'},
      {rounds: [buildSnapshot()], fakeApi},
    );
    await pressButton(/^Play Morgan’s Moment/);

    await act(async () => navigation.navigate('HowItWorks'));

    expect(
      screen.queryByLabelText('Pause', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('closes when the Moment is deleted', async () => {
    const moment = buildMoment();
    const {fakeApi, setMoments} = await renderTab([moment]);
    await pressButton(/^Play Morgan’s Moment/);

    setMoments([]);
    act(() =>
      fakeApi.emit({
        type: 'moment',
        revision: 2,
        momentId: moment.id,
        moment: null,
      }),
    );

    await screen.findByText('No Moments yet');
    expect(screen.queryByRole('button', {name: 'Pause'})).toBeNull();
  });
});

describe('actions', () => {
  it.each([
    ['the host', 'host', buildUuid(301)],
    ['the author', 'player', PLAYER_MEMBER_ID],
  ] as const)(
    'let %s delete a Moment after confirming',
    async (_name, role, authorId) => {
      const {fakeApi, setMoments} = await renderTab(
        [buildMoment({authorId})],
        role,
      );
      fakeApi.on('DELETE /moments/:id', () => setMoments([]));

      await pressButton('Options for Morgan’s Moment');
      await pressButton('Delete Moment');
      await screen.findByText('Delete this Moment?');
      await pressButton('Delete Moment');

      expect(await screen.findByText('No Moments yet')).toBeOnTheScreen();
    },
  );

  it('do not let a player delete another member’s Moment', async () => {
    await renderTab([buildMoment()], 'player');

    await pressButton('Options for Morgan’s Moment');
    await screen.findByRole('button', {name: /^Report Moment/});

    expect(screen.queryByRole('button', {name: 'Delete Moment'})).toBeNull();
  });

  it('report a Moment by its id', async () => {
    const moment = buildMoment();
    const {fakeApi} = await renderTab([moment], 'viewer');
    const handleReport = jest.fn();
    fakeApi.on('POST /rounds/:code/reports', ({body}) => handleReport(body));

    await pressButton('Options for Morgan’s Moment');
    await pressButton(/^Report Moment/);
    await screen.findByText('Report this Moment?');
    await pressButton('Report Moment');

    await screen.findByText(/^Reported/);
    expect(handleReport).toHaveBeenCalledWith(
      expect.objectContaining({targetType: 'moment', targetId: moment.id}),
    );
  });

  it('hide the Moments of a blocked author', async () => {
    await renderTab([buildMoment()], 'viewer');

    await pressButton('Options for Morgan’s Moment');
    await pressButton(/^Block Morgan/);

    expect(await screen.findByText('No Moments yet')).toBeOnTheScreen();
  });
});

describe('a pending clip', () => {
  it('shows its upload progress', async () => {
    const app = await renderTab();
    app.files.handleUpload = ({onProgress}) =>
      new Promise(() => onProgress?.(0.42));

    act(() => queueClip(app, app.files));

    expect(await screen.findByText('Uploading 42%')).toBeOnTheScreen();
  });

  it('has a retry icon after a failure, which sends it at once', async () => {
    const app = await renderTab();
    act(() => queueClip(app, app.files));
    await screen.findByText('Upload failed. We’ll keep trying.');
    app.files.handleUpload = () => new Promise(() => {});

    await pressButton('Retry upload');

    expect(screen.getByText('Uploading 0%')).toBeOnTheScreen();
  });

  it('is sent again when a lapsed subscription is renewed', async () => {
    const app = await renderTab();
    app.files.handleUpload = async () =>
      buildRefusalResponse(402, 'subscription_required');
    act(() => queueClip(app, app.files));
    await screen.findByText(
      'Two Down Live has ended. The clip is safe on this phone.',
    );
    app.files.handleUpload = () => new Promise(() => {});

    act(() => cacheEntitlement(app));

    expect(await screen.findByText('Uploading 0%')).toBeOnTheScreen();
  });

  it('is discarded after confirming', async () => {
    const app = await renderTab();
    act(() => queueClip(app, app.files));

    await pressButton('Discard clip');
    await pressButton('Discard');

    expect(await screen.findByText('No Moments yet')).toBeOnTheScreen();
  });

  it('is not shown beside its published Moment', async () => {
    const app = await renderTab([buildMoment({id: UPLOAD_ID})]);

    await act(async () => queueClip(app, app.files));

    expect(screen.queryByText('Long putt')).toBeNull();
  });
});
