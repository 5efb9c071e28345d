import {useEffect, useMemo, useState} from 'react';

import {useDataLayer} from 'data/DataContext';
import {useServices} from 'services';
import type {CameraSession} from 'services/camera';
import type {LiveQuality, LiveState} from 'services/live';

import {createLiveUploader} from './createLiveUploader';

export interface BroadcastStatus {
  state: LiveState;
  /** Null until the first upload has been tried. */
  quality: LiveQuality | null;
  viewerCount: number;
  peakViewerCount: number;
  startedAtMs: number;
  endedAtMs: number;
  isStoppedByHost: boolean;
  /** Why the last start failed. */
  error: unknown;
}

const IDLE_STATUS: BroadcastStatus = {
  state: 'idle',
  quality: null,
  viewerCount: 0,
  peakViewerCount: 0,
  startedAtMs: 0,
  endedAtMs: 0,
  isStoppedByHost: false,
  error: null,
};

/** Runs a LiveService on `camera`, and stops it on unmount. */
export function useBroadcast(roundId: string, camera: CameraSession) {
  const {createLiveService, files} = useServices();
  const dataLayer = useDataLayer();
  const service = useMemo(
    () =>
      createLiveService(camera, createLiveUploader(dataLayer, files, roundId)),
    [createLiveService, camera, dataLayer, files, roundId],
  );
  const [status, setStatus] = useState(IDLE_STATUS);

  useEffect(() => {
    const subscriptions = [
      service.onState(state => {
        const changes =
          state === 'ended' ? {state, endedAtMs: Date.now()} : {state};
        setStatus(current => ({...current, ...changes}));
      }),
      service.onQuality(quality =>
        setStatus(current => ({...current, quality})),
      ),
      service.viewerCount(viewerCount =>
        setStatus(current => ({
          ...current,
          viewerCount,
          peakViewerCount: Math.max(current.peakViewerCount, viewerCount),
        })),
      ),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      void service.stop();
    };
  }, [service]);

  return {
    status,
    setCameraControls: service.setCameraControls,

    /** Resolves to the error that prevented the start, or null. */
    async start(): Promise<unknown> {
      setStatus({...IDLE_STATUS, startedAtMs: Date.now()});
      try {
        await service.start();
        return null;
      } catch (error) {
        setStatus(current => ({...current, error}));
        return error;
      }
    },

    stop() {
      setStatus(current => ({...current, isStoppedByHost: true}));
      void service.stop();
    },
  };
}
