import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';

import {useDataLayer} from 'data/DataContext';
import {useAppSelector} from 'data/redux/hooks';
import {
  momentUploadActions,
  selectMomentUploads,
} from 'data/redux/momentUploadsSlice';
import type {RootState} from 'data/redux/store';
import {useIsSubscribed, useRefreshEntitlement} from 'features/subscription';
import {useServices} from 'services';

import {createUploadQueue, type UploadQueue} from './uploadQueue';

export const SUBSCRIPTION_REQUIRED = 'subscription_required';

const UploadQueueContext = createContext<UploadQueue | null>(null);

function selectUploadsAwaitingSubscription(state: RootState) {
  return selectMomentUploads(state).filter(
    upload => upload.refusalCode === SUBSCRIPTION_REQUIRED,
  );
}

/** Learns of a lapse from a refused clip, and sends such clips again once the user subscribes. */
function useSubscriptionRetry() {
  const {store} = useDataLayer();
  const isSubscribed = useIsSubscribed();
  const refreshEntitlement = useRefreshEntitlement();
  const isAwaitingSubscription = useAppSelector(
    state => selectUploadsAwaitingSubscription(state).length > 0,
  );

  useEffect(() => {
    if (isAwaitingSubscription) {
      void refreshEntitlement();
    }
  }, [isAwaitingSubscription, refreshEntitlement]);

  useEffect(() => {
    if (isSubscribed) {
      selectUploadsAwaitingSubscription(store.getState()).forEach(({id}) =>
        store.dispatch(momentUploadActions.uploadRequeued(id)),
      );
    }
  }, [isSubscribed, store]);
}

/** Runs the upload queue for as long as the app does, whichever screen is open. */
export function MomentUploadProvider({children}: {children: ReactNode}) {
  const dataLayer = useDataLayer();
  const {files} = useServices();
  const [queue, setQueue] = useState<UploadQueue | null>(null);
  useSubscriptionRetry();

  useEffect(() => {
    const newQueue = createUploadQueue(dataLayer, files);
    setQueue(newQueue);
    return newQueue.stop;
  }, [dataLayer, files]);

  return (
    queue && <UploadQueueContext value={queue}>{children}</UploadQueueContext>
  );
}

export function useUploadQueue(): UploadQueue {
  const queue = useContext(UploadQueueContext);
  if (!queue) {
    throw new Error('useUploadQueue was called outside a MomentUploadProvider');
  }
  return queue;
}
