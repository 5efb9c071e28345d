import {v7 as createUuid} from 'uuid';

import {useDataLayer} from 'data/DataContext';
import {momentUploadActions} from 'data/redux/momentUploadsSlice';
import {useServices} from 'services';
import type {RecordedClip} from 'services/camera';
import type {TrimRange} from 'services/trimmer';

import {getThumbnailName, getVideoName} from './clipFiles';

const THUMBNAIL_WIDTH = 160;

type MomentDraft = {
  roundId: string;
  clip: RecordedClip;
  range: TrimRange;
  hole: number | null;
  caption: string;
};

/** Returns a function that trims a clip, stores it and queues it. A failure leaves the clip alone. */
export function usePostMoment(): (draft: MomentDraft) => Promise<void> {
  const {store, flushState, reportError} = useDataLayer();
  const {files, trimmer} = useServices();

  return async ({roundId, clip, range, hole, caption}) => {
    const id = createUuid();
    const isTrimmed =
      range.startSeconds > 0 || range.endSeconds < clip.durationSeconds;
    const videoUri = isTrimmed
      ? await trimmer.trimVideo(clip.uri, range)
      : clip.uri;

    // The upload works without a thumbnail.
    const thumbnailUri = await trimmer
      .extractFrame(videoUri, 0, THUMBNAIL_WIDTH)
      .catch(reportError);
    await files.saveDurableFile(videoUri, getVideoName(id));
    if (thumbnailUri) {
      await files
        .saveDurableFile(thumbnailUri, getThumbnailName(id))
        .catch(reportError);
    }

    store.dispatch(
      momentUploadActions.uploadAdded({id, roundId, hole, caption}),
    );
    await flushState();
    files.deleteTemporaryFile(clip.uri).catch(reportError);
  };
}
