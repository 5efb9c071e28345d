import {v4 as createUuid} from 'uuid';

import {isRefusal} from 'data/api/ApiError';
import {unwrapResponse} from 'data/api/client';
import type {Schemas} from 'data/api/types';
import {uploadFile} from 'data/api/uploadFile';
import type {DataLayer} from 'data/createDataLayer';
import {selectServerTimeMs} from 'data/redux/clockSlice';
import {selectRoundRecord} from 'data/redux/rounds';
import type {FileService} from 'services/files';
import type {LiveSegment, LiveUploader, SegmentReceipt} from 'services/live';

import {sendAfterWrites} from './sendAfterWrites';

/** The refusals that concern one file. Any other means that the session cannot continue. */
const SEGMENT_REFUSAL_STATUSES = [413, 422];

/** Connects a LiveService to the API's live routes for one round. */
export function createLiveUploader(
  dataLayer: DataLayer,
  files: FileService,
  roundId: string,
): LiveUploader {
  const {api, store} = dataLayer;

  function getPendingWriteIds(): string[] {
    return (
      selectRoundRecord(store.getState(), roundId)?.outbox.map(({id}) => id) ??
      []
    );
  }

  async function uploadSegment(
    sessionId: string,
    {sequence, uri, startedAtMs}: LiveSegment,
    signal: AbortSignal,
  ): Promise<SegmentReceipt> {
    // Scores are stamped on the server's clock too, and the overlay compares the two.
    const recordedAt = new Date(
      selectServerTimeMs(store.getState(), startedAtMs),
    ).toISOString();
    try {
      const {viewerCount} = await uploadFile<Schemas['SegmentReceipt']>(
        dataLayer,
        files,
        {
          method: 'PUT',
          path: `/rounds/${roundId}/live/${sessionId}/segments/${sequence}?recordedAt=${recordedAt}`,
          fileUri: uri,
          signal,
        },
      );
      return {status: 'accepted', viewerCount};
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      return {
        status: SEGMENT_REFUSAL_STATUSES.includes(error.status)
          ? 'rejected'
          : 'sessionEnded',
      };
    }
  }

  return {
    deleteFile: uri => files.deleteTemporaryFile(uri),

    async connect() {
      const sessionId = createUuid();
      await unwrapResponse(
        api.client.POST('/rounds/{roundId}/live', {
          params: {path: {roundId}},
          body: {id: sessionId},
        }),
      );
      return {
        uploadSegment: (segment, signal) =>
          sendAfterWrites(getPendingWriteIds, signal, uploadSignal =>
            uploadSegment(sessionId, segment, uploadSignal),
          ),
        async close() {
          await unwrapResponse(
            api.client.DELETE('/rounds/{roundId}/live/{sessionId}', {
              params: {path: {roundId, sessionId}},
            }),
          );
        },
      };
    },
  };
}
