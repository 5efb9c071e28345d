import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {selectMomentUploads} from 'data/redux/momentUploadsSlice';
import {cacheEntitlement} from 'test/billingApi';
import {buildSnapshot, ROUND_ID} from 'test/factories';
import {createFakeCamera} from 'test/fakeCamera';
import {createFakeFiles, createFakeTrimmer} from 'test/fakeFiles';
import {renderScene} from 'test/renderScene';

const CLIP_URI = 'file:///tmp/recording-1.mp4';

async function renderRecorder(camera = createFakeCamera()) {
  const files = createFakeFiles();
  const trimmer = createFakeTrimmer();
  const app = await renderScene(
    'MomentRecorder',
    {roundId: ROUND_ID},
    {
      rounds: [buildSnapshot({holeWinners: 'AAH'})],
      services: {camera, files, trimmer},
      prepare: cacheEntitlement,
    },
  );
  await advanceSeconds(0);
  return {
    ...app,
    camera,
    files,
    trimmer,
    getUploads: () => selectMomentUploads(app.getState()),
  };
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceSeconds(0);
}

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** A sheet is presented after a short delay. */
async function answerSheet(name: string) {
  await advanceSeconds(1);
  await pressButton(name);
}

async function recordClip(seconds = 10) {
  await pressButton('Start recording');
  await advanceSeconds(seconds);
  await pressButton('Stop recording');
}

function adjustHandle(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('slider', {name}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

beforeEach(() => jest.useFakeTimers());

describe('permission', () => {
  it('opens the camera once the prompt is accepted', async () => {
    await renderRecorder(createFakeCamera({permission: 'undetermined'}));

    expect(
      screen.getByRole('button', {name: 'Start recording'}),
    ).toBeOnTheScreen();
  });

  it('links to Settings when access is denied', async () => {
    const {camera} = await renderRecorder(
      createFakeCamera({permission: 'denied'}),
    );
    expect(screen.getByText('Camera access needed')).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(camera.openSettingsCount).toBe(1);
  });

  it('opens the camera on return from Settings with access granted', async () => {
    const {camera} = await renderRecorder(
      createFakeCamera({permission: 'denied'}),
    );
    expect(screen.getByText('Camera access needed')).toBeOnTheScreen();

    camera.permission = 'granted';
    const {calls} = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.at(-1)?.[1]('active'));

    expect(
      screen.getByRole('button', {name: 'Start recording'}),
    ).toBeOnTheScreen();
  });

  it('explains a camera that fails to open', async () => {
    await renderRecorder(createFakeCamera({error: new Error('Camera in use')}));

    expect(screen.getByText('The camera won’t start')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('counts down', async () => {
    await renderRecorder();
    await pressButton('Start recording');

    await advanceSeconds(12);

    expect(screen.getByText('0:18 left')).toBeOnTheScreen();
  });

  it('stops by itself at 30 seconds', async () => {
    await renderRecorder();
    await pressButton('Start recording');

    await advanceSeconds(45);

    expect(screen.getByText('New Moment')).toBeOnTheScreen();
    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it.each([
    ['Flip camera', {facing: 'front'}],
    ['Mute microphone', {isMuted: true}],
  ])('applies %s to the camera', async (name, expectedSettings) => {
    const {camera} = await renderRecorder();

    await pressButton(name);

    expect(camera.settings).toMatchObject(expectedSettings);
  });

  it('keeps what was recorded before a phone call', async () => {
    const {camera} = await renderRecorder();
    await pressButton('Start recording');
    await advanceSeconds(8);

    await act(async () => camera.setInterrupted(true));

    expect(screen.getByText('0:08')).toBeOnTheScreen();
  });

  it('treats the back button as a stop', async () => {
    const {navigation} = await renderRecorder();
    await pressButton('Start recording');
    await advanceSeconds(8);

    await act(async () => navigation.goBack());

    expect(screen.getByText('New Moment')).toBeOnTheScreen();
  });

  it('drops a clip shorter than a second', async () => {
    const {files} = await renderRecorder();

    await recordClip(0.3);

    expect(screen.getByText(/too short/)).toBeOnTheScreen();
    expect(files.deletedTemporaryUris).toEqual([CLIP_URI]);
  });

  it('reports a recorder that fails to start', async () => {
    const {camera} = await renderRecorder();
    camera.error = new Error('Disk full');

    await pressButton('Start recording');

    expect(screen.getByText(/The recording failed/)).toBeOnTheScreen();
  });

  it('releases the camera during the review', async () => {
    const {camera} = await renderRecorder();

    await recordClip();

    expect(camera.settings).toBeNull();
  });
});

describe('posting', () => {
  it('queues the clip with its caption and the hole in play', async () => {
    const {getUploads} = await renderRecorder();
    await recordClip();

    fireEvent.changeText(
      screen.getByLabelText('Caption (optional)'),
      ' From the sand ',
    );
    await pressButton('Post Moment');

    expect(getUploads()).toMatchObject([
      {roundId: ROUND_ID, hole: 4, caption: 'From the sand'},
    ]);
  });

  it('closes the recorder', async () => {
    const {navigation} = await renderRecorder();
    await recordClip();

    await pressButton('Post Moment');

    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });

  it('leaves the hole out on request', async () => {
    const {getUploads} = await renderRecorder();
    await recordClip();

    fireEvent.press(screen.getByRole('radio', {name: 'No hole'}));
    await pressButton('Post Moment');

    expect(getUploads()).toMatchObject([{hole: null}]);
  });

  it('stores an untrimmed clip as it was recorded', async () => {
    const {files} = await renderRecorder();
    await recordClip();

    await pressButton('Post Moment');

    expect([...files.durableFiles.values()]).toContain(CLIP_URI);
  });

  it('stores only the part between the trim handles', async () => {
    const {files, trimmer} = await renderRecorder();
    await recordClip(10);

    adjustHandle('Clip start', 'increment');
    adjustHandle('Clip end', 'decrement');
    await pressButton('Post Moment');

    expect(trimmer.trimmedRanges).toEqual([{startSeconds: 1, endSeconds: 9}]);
    expect([...files.durableFiles.values()]).toContain(
      'file:///tmp/trimmed-1.mp4',
    );
  });

  it('keeps the trim handles a second apart', async () => {
    await renderRecorder();
    await recordClip(2);

    adjustHandle('Clip start', 'increment');
    adjustHandle('Clip end', 'decrement');

    expect(
      screen.getByRole('slider', {name: 'Clip end'}),
    ).toHaveAccessibilityValue({now: 2});
  });

  it.each([
    [120, false],
    [121, true],
  ])('with a caption of %i emoji is disabled: %s', async (length, disabled) => {
    await renderRecorder();
    await recordClip();

    fireEvent.changeText(
      screen.getByLabelText('Caption (optional)'),
      '🦅'.repeat(length),
    );

    expect(
      screen.getByRole('button', {name: 'Post Moment', disabled}),
    ).toBeOnTheScreen();
  });

  it('keeps the clip on screen when it cannot be stored', async () => {
    const {files} = await renderRecorder();
    files.saveDurableFile = () => Promise.reject(new Error('Disk full'));
    await recordClip();

    await pressButton('Post Moment');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Post Moment'})).toBeEnabled();
    expect(files.deletedTemporaryUris).not.toContain(CLIP_URI);
  });
});

describe('discarding', () => {
  it('deletes the clip and leaves after confirming', async () => {
    const {files, navigation} = await renderRecorder();
    await recordClip();

    await pressButton('Back');
    await answerSheet('Discard');

    expect(files.deletedTemporaryUris).toContain(CLIP_URI);
    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });

  it('stays on the review when the user keeps the clip', async () => {
    await renderRecorder();
    await recordClip();

    await pressButton('Back');
    await answerSheet('Keep it');

    expect(screen.getByText('New Moment')).toBeOnTheScreen();
  });

  it('returns to the camera for a retake', async () => {
    await renderRecorder();
    await recordClip();

    await pressButton('Retake');
    await answerSheet('Discard');

    expect(
      screen.getByRole('button', {name: 'Start recording'}),
    ).toBeOnTheScreen();
  });
});
