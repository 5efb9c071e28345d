import {selectMomentUploads} from 'data/redux/momentUploadsSlice';

import {advanceSeconds} from './advanceSeconds';
import {cacheEntitlement} from './billingApi';
import {buildSnapshot, ROUND_ID} from './factories';
import {createFakeCamera} from './fakeCamera';
import {createFakeFiles, createFakeTrimmer} from './fakeFiles';
import {pressButton} from './pressButton';
import {renderScene} from './renderScene';

export const CLIP_URI = 'file:///tmp/recording-1.mp4';

export async function renderRecorder(camera = createFakeCamera()) {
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

export async function recordClip(seconds = 10) {
  await pressButton('Start recording');
  await advanceSeconds(seconds);
  await pressButton('Stop recording');
}
