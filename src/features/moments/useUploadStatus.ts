import {useSyncExternalStore} from 'react';

import {useAppSelector} from 'data/redux/hooks';
import type {MomentUpload} from 'data/redux/momentUploadsSlice';

import {useUploadQueue} from './MomentUploadProvider';

export type UploadStatus =
  | {kind: 'waiting' | 'offline' | 'failed' | 'processing'}
  | {kind: 'uploading'; fraction: number}
  | {kind: 'refused'; code: string};

export function useUploadStatus({
  id,
  stage,
  refusalCode,
}: MomentUpload): UploadStatus {
  const queue = useUploadQueue();
  const transfer = useSyncExternalStore(
    queue.subscribeToTransfer,
    queue.getTransfer,
  );
  const isConnected = useAppSelector(state => state.status.isNetworkConnected);

  if (refusalCode !== null) {
    return {kind: 'refused', code: refusalCode};
  }
  if (stage === 'processing') {
    return {kind: 'processing'};
  }
  if (!isConnected) {
    return {kind: 'offline'};
  }
  if (transfer?.id !== id) {
    return {kind: 'waiting'};
  }
  return transfer.hasFailed
    ? {kind: 'failed'}
    : {kind: 'uploading', fraction: transfer.fraction};
}
