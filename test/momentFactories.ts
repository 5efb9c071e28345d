import type {Schemas} from 'data/api/types';
import {
  momentUploadActions,
  type MomentUpload,
} from 'data/redux/momentUploadsSlice';
import type {UploadResponse} from 'services/files';

import type {TestDataLayer} from './createTestDataLayer';
import {buildUuid, ROUND_ID} from './factories';
import type {FakeFiles} from './fakeFiles';

export const UPLOAD_ID = buildUuid(3000);

export const ACCEPTED_RESPONSE: UploadResponse = {status: 202, body: '{}'};

export function buildRefusalResponse(
  status: number,
  code: string,
): UploadResponse {
  return {status, body: JSON.stringify({code, message: code})};
}

export function buildMoment(
  overrides: Partial<Schemas['Moment']> = {},
): Schemas['Moment'] {
  const sequence = overrides.sequence ?? 1;
  return {
    id: buildUuid(2000 + sequence),
    roundId: ROUND_ID,
    sequence,
    authorId: buildUuid(301),
    authorName: 'Morgan',
    hole: 7,
    caption: `Caption ${sequence}`,
    durationSec: 12,
    videoUrl: `/media/moments/${sequence}/video.mp4`,
    thumbUrl: `/media/moments/${sequence}/thumbnail.jpg`,
    createdAt: '2026-06-06T14:00:00.000Z',
    ...overrides,
  };
}

/** Stores a clip and queues it, as posting does. */
export function queueClip(
  {dispatch}: Pick<TestDataLayer, 'dispatch'>,
  files: FakeFiles,
  overrides: Partial<MomentUpload> = {},
): void {
  const upload = {
    id: UPLOAD_ID,
    roundId: ROUND_ID,
    hole: 7,
    caption: 'Long putt',
    ...overrides,
  };
  files.durableFiles.set(`${upload.id}.mp4`, 'file:///tmp/clip.mp4');
  dispatch(momentUploadActions.uploadAdded(upload));
}
