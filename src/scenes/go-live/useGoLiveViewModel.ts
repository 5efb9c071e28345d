import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';

import {showToast} from 'components/Toast';
import {hasErrorCode} from 'data/api/ApiError';
import {useAppSelector} from 'data/redux/hooks';
import {selectSyncStatus, useRoundSync} from 'data/redux/rounds';
import {isOnAir} from 'features/live/liveState';
import {useBroadcast} from 'features/live/useBroadcast';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {useRefreshEntitlement} from 'features/subscription';
import {translate} from 'i18n';
import {INITIAL_CAMERA_SETTINGS, type CameraSession} from 'services/camera';
import type {CameraControls} from 'services/live';

/** `exitAction` is the navigation that waits for the host's answer. */
type StopRequest = {exitAction?: NavigationAction};

export function useGoLiveViewModel(session: CameraSession) {
  const {round, match} = useLoadedRound();
  const navigation = useNavigation();
  const refreshEntitlement = useRefreshEntitlement();
  const broadcast = useBroadcast(round.id, session);
  const [controls, setControls] = useState<CameraControls>(
    INITIAL_CAMERA_SETTINGS,
  );
  const [isScoring, setScoring] = useState(false);
  const [stopRequest, setStopRequest] = useState<StopRequest | null>(null);
  const isSharingPaused = useAppSelector(
    state => selectSyncStatus(state, round.id) === 'paused',
  );
  const isActive = isOnAir(broadcast.status);

  useRoundSync(round.id);
  usePreventRemove(isActive, ({data}) =>
    setStopRequest({exitAction: data.action}),
  );

  async function start() {
    setStopRequest(null);
    const error = await broadcast.start();
    if (hasErrorCode(error, 'subscription_required')) {
      // The Paywall closes itself while the cached entitlement is still active.
      await refreshEntitlement();
      navigation.navigate('Paywall');
    }
  }

  function changeControls(changes: Partial<CameraControls>) {
    const nextControls = {...controls, ...changes};
    setControls(nextControls);
    broadcast
      .setCameraControls(nextControls)
      .catch(() =>
        showToast(translate('live.broadcast.cameraFailed'), 'error'),
      );
  }

  function confirmStop() {
    broadcast.stop();
    setStopRequest(null);
    if (stopRequest?.exitAction) {
      navigation.dispatch(stopRequest.exitAction);
    }
  }

  return {
    round,
    broadcast: broadcast.status,
    isActive,
    isSharingPaused,
    match,
    controls,
    isScoring,
    isConfirmingStop: isActive && stopRequest !== null,
    start,
    confirmStop,
    requestStop: () => setStopRequest({}),
    cancelStop: () => setStopRequest(null),
    toggleMute: () => changeControls({isMuted: !controls.isMuted}),
    flipCamera: () =>
      changeControls({facing: controls.facing === 'back' ? 'front' : 'back'}),
    openScores: () => setScoring(true),
    closeScores: () => setScoring(false),
    close: navigation.goBack,
  };
}
