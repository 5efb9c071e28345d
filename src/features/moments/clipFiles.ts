import {ApiError} from 'data/api/ApiError';
import {uploadFile} from 'data/api/uploadFile';
import type {DataLayer} from 'data/createDataLayer';
import type {MomentUpload} from 'data/redux/momentUploadsSlice';
import type {FileService, UploadRequest} from 'services/files';

export function getVideoName(momentId: string): string {
  return `${momentId}.mp4`;
}

export function getThumbnailName(momentId: string): string {
  return `${momentId}.jpg`;
}

export async function deleteClipFiles(
  files: FileService,
  momentId: string,
): Promise<void> {
  await files.deleteDurableFile(getVideoName(momentId));
  await files.deleteDurableFile(getThumbnailName(momentId));
}

/** Uploads a queued clip. Rejects with an `ApiError` unless the server accepts it. */
export async function sendClip(
  dataLayer: DataLayer,
  files: FileService,
  {id, roundId, hole, caption}: MomentUpload,
  options: Pick<UploadRequest, 'onProgress' | 'signal'>,
): Promise<void> {
  const fileUri = await files.getDurableFileUri(getVideoName(id));
  if (fileUri === null) {
    throw new ApiError(
      'file_missing',
      410,
      `No durable file holds Moment ${id}`,
    );
  }
  const fields = {
    id,
    roundId,
    caption,
    ...(hole !== null && {hole: String(hole)}),
  };
  await uploadFile(dataLayer, files, {
    ...options,
    path: '/moments',
    method: 'POST',
    fields,
    fileUri,
  });
}
