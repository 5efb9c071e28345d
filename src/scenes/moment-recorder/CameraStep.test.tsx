import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {advanceSeconds} from 'test/advanceSeconds';
import {createFakeCamera} from 'test/fakeCamera';
import {CLIP_URI, recordClip, renderRecorder} from 'test/momentRecorder';
import {pressButton} from 'test/pressButton';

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
