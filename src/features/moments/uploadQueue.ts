import {ApiError, hasErrorCode, isRefusal} from 'data/api/ApiError';
import {unwrapResponse} from 'data/api/client';
import type {DataLayer} from 'data/createDataLayer';
import {
  momentUploadActions as actions,
  selectMomentUploads,
  type MomentUpload,
} from 'data/redux/momentUploadsSlice';
import {selectHasPendingWrites} from 'data/redux/rounds';
import {createOutbox, type Queue} from 'data/sync/outbox';
import type {FileService} from 'services/files';
import {createEmitter} from 'utils/createEmitter';

import {deleteClipFiles, sendClip} from './clipFiles';
import {refetchFeed} from './feedQuery';

/** An upload gives up the connection when a score has waited this long beside it. */
export const SCORE_WAIT_LIMIT_MS = 2_000;

/** The latest attempt to send a clip. One clip is sent at a time. */
type Transfer = {id: string; fraction: number; hasFailed: boolean};

/** Uploads queued clips in order, and follows each until the server publishes or rejects it. */
export function createUploadQueue(dataLayer: DataLayer, files: FileService) {
  const {store, api, queryClient, backoff, reportError} = dataLayer;
  const {dispatch, getState} = store;
  const transferChanges = createEmitter<void>();
  let transfer: Transfer | null = null;
  let transferController: AbortController | undefined;
  let scoreWaitTimer: ReturnType<typeof setTimeout> | undefined;
  let knownUploads = selectMomentUploads(getState());

  function setTransfer(newTransfer: Transfer | null) {
    transfer = newTransfer;
    transferChanges.emit();
  }

  async function sendUpload(upload: MomentUpload) {
    const {id} = upload;
    transferController = new AbortController();
    const {signal} = transferController;
    setTransfer({id, fraction: 0, hasFailed: false});
    try {
      await sendClip(dataLayer, files, upload, {
        signal,
        onProgress: fraction => setTransfer({id, fraction, hasFailed: false}),
      });
      dispatch(actions.uploadAccepted(id));
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(actions.uploadRefused({id, code: error.code}));
      } else if (!signal.aborted) {
        setTransfer({id, fraction: 0, hasFailed: true});
        throw error;
      }
    }
    setTransfer(null);
  }

  async function checkUpload({id, roundId}: MomentUpload) {
    const result = await unwrapResponse(
      api.client.GET('/moments/{momentId}', {params: {path: {momentId: id}}}),
    ).catch((error: unknown) => {
      if (hasErrorCode(error, 'moment_not_found')) {
        return null;
      }
      throw error;
    });

    if (result === null) {
      dispatch(actions.uploadRequeued(id));
    } else if (result.status === 'processing') {
      // The outbox asks again, with backoff.
      throw new ApiError(
        'moment_processing',
        202,
        `Moment ${id} is still processing`,
      );
    } else if (result.rejectionCode !== null) {
      dispatch(actions.uploadRefused({id, code: result.rejectionCode}));
    } else {
      await refetchFeed(queryClient, roundId);
      dispatch(actions.uploadRemoved(id));
    }
  }

  function getReadyQueues(): Queue[] {
    const state = getState();
    if (!state.status.isNetworkConnected) {
      return [];
    }
    const uploads = selectMomentUploads(state);
    const queues = uploads
      .filter(upload => upload.stage === 'processing')
      .map(upload => ({key: upload.id, sendNext: () => checkUpload(upload)}));
    // Pending writes include the creation of a round, which must also precede its clips.
    const nextUpload = uploads.find(upload => upload.stage === 'queued');
    if (nextUpload && !selectHasPendingWrites(state)) {
      queues.push({key: 'transfer', sendNext: () => sendUpload(nextUpload)});
    }
    return queues;
  }

  /** Whatever removes an upload (publishing, a discard, a deleted round) also ends up here. */
  function cleanUpRemovedUploads() {
    const uploads = selectMomentUploads(getState());
    const removedUploads = knownUploads.filter(
      ({id}) => !uploads.some(kept => kept.id === id),
    );
    knownUploads = uploads;
    for (const {id} of removedUploads) {
      if (transfer?.id === id) {
        transferController?.abort();
      }
      deleteClipFiles(files, id).catch(reportError);
    }
  }

  function updateScoreWaitTimer() {
    if (transfer && selectHasPendingWrites(getState())) {
      scoreWaitTimer ??= setTimeout(
        () => transferController?.abort(),
        SCORE_WAIT_LIMIT_MS,
      );
    } else {
      clearTimeout(scoreWaitTimer);
      scoreWaitTimer = undefined;
    }
  }

  const outbox = createOutbox({getReadyQueues, backoff, reportError});
  const unsubscribeFromStore = store.subscribe(() => {
    cleanUpRemovedUploads();
    updateScoreWaitTimer();
    outbox.flush();
  });
  const unsubscribeFromResync = dataLayer.subscribeToResync(outbox.retryNow);
  outbox.flush();

  return {
    getTransfer: () => transfer,
    subscribeToTransfer: transferChanges.subscribe,
    retryUpload(id: string) {
      dispatch(actions.uploadRequeued(id));
      outbox.retryNow();
    },
    stop() {
      unsubscribeFromStore();
      unsubscribeFromResync();
      clearTimeout(scoreWaitTimer);
      outbox.stop();
      transferController?.abort();
    },
  };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
