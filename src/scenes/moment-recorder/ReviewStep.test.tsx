import {fireEvent, screen} from '@testing-library/react-native';

import {ROUND_ID} from 'test/factories';
import {CLIP_URI, recordClip, renderRecorder} from 'test/momentRecorder';
import {pressButton} from 'test/pressButton';

function adjustHandle(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('slider', {name}), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

beforeEach(() => jest.useFakeTimers());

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
    await pressButton('Discard');

    expect(files.deletedTemporaryUris).toContain(CLIP_URI);
    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });

  it('stays on the review when the user keeps the clip', async () => {
    await renderRecorder();
    await recordClip();

    await pressButton('Back');
    await pressButton('Keep it');

    expect(screen.getByText('New Moment')).toBeOnTheScreen();
  });

  it('returns to the camera for a retake', async () => {
    await renderRecorder();
    await recordClip();

    await pressButton('Retake');
    await pressButton('Discard');

    expect(
      screen.getByRole('button', {name: 'Start recording'}),
    ).toBeOnTheScreen();
  });
});
