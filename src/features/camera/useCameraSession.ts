import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {useServices} from 'services';
import type {
  CameraPermission,
  CameraSession,
  CameraSettings,
} from 'services/camera';

type CameraState =
  | {status: 'loading' | 'denied' | 'unavailable'}
  | {status: 'ready'; session: CameraSession; isInterrupted: boolean};

/** Prompts once, then follows changes that the user makes in the system settings. */
function useCameraPermission(): CameraPermission {
  const {camera} = useServices();
  const [permission, setPermission] =
    useState<CameraPermission>('undetermined');

  useEffect(() => {
    async function promptIfUndetermined() {
      const current = await camera.getPermission();
      return current === 'undetermined' ? camera.requestPermission() : current;
    }
    promptIfUndetermined().then(setPermission, () => setPermission('denied'));

    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await camera.getPermission()) === 'granted') {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}

/**
 * Asks for permission and holds the camera open while the component is mounted. Only the first
 * `initialSettings` is read; later changes go through `session.configure`.
 */
export function useCameraSession(initialSettings: CameraSettings): CameraState {
  const {camera} = useServices();
  const permission = useCameraPermission();
  const [settings] = useState(initialSettings);
  const [state, setState] = useState<CameraState>({status: 'loading'});

  useEffect(() => {
    if (permission !== 'granted') {
      return;
    }
    const opening = camera.openSession(settings);
    opening.then(
      session => {
        setState({status: 'ready', session, isInterrupted: false});
        session.onInterruption(isInterrupted =>
          setState({status: 'ready', session, isInterrupted}),
        );
      },
      () => setState({status: 'unavailable'}),
    );
    // A failure to open is shown above, and a failure to close leaves the user nothing to do.
    return () => {
      opening.then(session => session.close()).catch(() => {});
    };
  }, [camera, permission, settings]);

  return permission === 'denied' ? {status: 'denied'} : state;
}
