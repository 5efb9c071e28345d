import {useEffect, useState} from 'react';
import type {OnProgressData} from 'react-native-video';

import {useDataLayer} from 'data/DataContext';
import {selectServerTimeMs} from 'data/redux/clockSlice';
import {useAppSelector} from 'data/redux/hooks';
import type {Round} from 'data/redux/rounds';
import {selectViewerCount} from 'data/redux/statusSlice';
import {evaluateRound} from 'domain/nassau';
import {createPlaybackController, IDLE_PLAYBACK} from 'features/live/playback';
import {getOverlayTimeMs, getProgramTimeMs} from 'features/live/programTime';
import {createRoundHistory} from 'features/live/roundHistory';
import {toMatch} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {useOpenPaidRoute} from 'features/subscription';
import {useServices} from 'services';
import {useIsForeground} from 'utils/useIsForeground';

/** Both native players send the program date-time, which the library's type omits. */
type Progress = OnProgressData & {currentPlaybackTime?: number};

export type StreamViewModel = ReturnType<typeof useStreamViewModel>;

export function useStreamViewModel(roundId: string, isActive: boolean) {
  const {round} = useLoadedRound();
  const viewerCount = useAppSelector(state =>
    selectViewerCount(state, roundId),
  );
  const {serverUrl} = useServices();
  const openPaidRoute = useOpenPaidRoute();
  const {store} = useDataLayer();
  const getServerTimeMs = () =>
    selectServerTimeMs(store.getState(), Date.now());
  const isForeground = useIsForeground();
  const [playback, setPlayback] = useState(IDLE_PLAYBACK);
  const [controller] = useState(() => createPlaybackController(setPlayback));
  const [getRoundAt] = useState(createRoundHistory<Round>);
  const [programTimeMs, setProgramTimeMs] = useState(0);
  const [isMuted, setMuted] = useState(true);
  const [isFullScreen, setFullScreen] = useState(false);

  const {live} = round;
  const isVisible = isActive && isForeground;
  useEffect(() => {
    const stream = live && {
      state: live.state,
      playlistUrl: serverUrl + live.playlistUrl,
    };
    controller.update(stream, isVisible);
  }, [controller, live, serverUrl, isVisible]);
  useEffect(() => () => controller.update(null, false), [controller]);

  // The next stream must not open in full screen by itself.
  if (isFullScreen && playback.status === 'ended') {
    setFullScreen(false);
  }

  const overlayTimeMs = getOverlayTimeMs(
    playback,
    programTimeMs,
    getServerTimeMs(),
  );
  const overlayRound = getRoundAt(round, overlayTimeMs);
  const match = toMatch(overlayRound, evaluateRound(overlayRound));

  function handleProgress({currentTime, currentPlaybackTime}: Progress) {
    controller.reportPosition(currentTime);
    setProgramTimeMs(getProgramTimeMs(currentPlaybackTime, getServerTimeMs()));
  }

  const isFinished = round.status === 'finished';
  const canGoLive = round.role === 'host' && !isFinished;
  return {
    playback,
    match,
    viewerCount,
    isFinished,
    isMuted,
    isFullScreen,
    handleProgress,
    handleStopped: controller.reportStopped,
    toggleMute: () => setMuted(!isMuted),
    toggleFullScreen: () => setFullScreen(!isFullScreen),
    goLive: canGoLive
      ? () => openPaidRoute({name: 'GoLive', params: {roundId}})
      : undefined,
  };
}
