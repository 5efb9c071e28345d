import {Flag, Radio} from 'lucide';

import type {RoundSnapshot} from 'data/api/types';
import {evaluateRound} from 'domain/nassau';
import {isOnAir} from 'features/live/liveState';
import {
  createPlaybackController,
  IDLE_PLAYBACK,
  type Playback,
} from 'features/live/playback';
import {getOverlayTimeMs, getProgramTimeMs} from 'features/live/programTime';
import {createRoundHistory} from 'features/live/roundHistory';
import {toMatch} from 'features/match';
import {live as strings} from 'i18n/en/live';

import {createElement, createEmptyState, setChildren} from '../dom';
import '../styles/stream.css';
import type {MountTab} from '../tabs';
import {attachPlayer, type Player} from './player';
import {createStage} from './stage';

function createOffAirNotice(
  status: 'idle' | 'ended',
  round: RoundSnapshot,
): HTMLElement {
  const key = round.status === 'finished' ? 'finished' : status;
  const {title, message} = strings.status[key];
  return createEmptyState(key === 'idle' ? Radio : Flag, title, message);
}

export const mountStream: MountTab = ({panel, initialRound, setBadge}) => {
  const stage = createStage();
  const offAirNotice = createElement('div', '');
  const getRoundAt = createRoundHistory<RoundSnapshot>();
  const controller = createPlaybackController(setPlayback);
  let round = initialRound;
  let isActive = false;
  let playback = IDLE_PLAYBACK;
  let player: Player | undefined;

  function renderOverlay() {
    const nowMs = Date.now();
    const programTimeMs = getProgramTimeMs(player?.getProgramTimeMs(), nowMs);
    const overlayRound = getRoundAt(
      round,
      getOverlayTimeMs(playback, programTimeMs, nowMs),
    );
    stage.showMatch(toMatch(overlayRound, evaluateRound(overlayRound)));
  }

  function renderPanel() {
    const {status} = playback;
    const isOffAir = status === 'idle' || status === 'ended';
    offAirNotice.hidden = !isOffAir;
    setChildren(offAirNotice, isOffAir && createOffAirNotice(status, round));
    renderOverlay();
  }

  function setPlayback(nextPlayback: Playback) {
    const {playlistUrl, status} = nextPlayback;
    if (playlistUrl !== playback.playlistUrl) {
      player?.detach();
      player = playlistUrl
        ? attachPlayer(stage.video, playlistUrl, controller.reportStopped)
        : undefined;
    }
    playback = nextPlayback;
    stage.showStatus(status);
    renderPanel();
  }

  function updateController() {
    // A page in the background keeps playing only for someone who is listening.
    const isAudibleOrVisible = !stage.video.muted || !document.hidden;
    controller.update(round.live, isActive && isAudibleOrVisible);
  }

  stage.video.addEventListener('timeupdate', () => {
    if (!stage.video.paused) {
      controller.reportPosition(stage.video.currentTime);
    }
    renderOverlay();
  });
  stage.video.addEventListener('ended', controller.reportStopped);
  stage.video.addEventListener('error', controller.reportStopped);
  document.addEventListener('visibilitychange', updateController);
  stage.showStatus(playback.status);
  stage.showViewerCount(initialRound.viewerCount);
  setChildren(panel, stage.element, offAirNotice);

  return {
    update(watchedRound) {
      round = watchedRound.round;
      setBadge(isOnAir(round.live) ? strings.badge : '');
      updateController();
      renderPanel();
    },

    handleEvent(event) {
      if (event.type === 'viewers') {
        stage.showViewerCount(event.viewerCount);
      }
    },

    setActive(isNowActive) {
      isActive = isNowActive;
      updateController();
    },
  };
};
