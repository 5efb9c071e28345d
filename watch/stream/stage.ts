import {Eye, Maximize, Minimize, Volume2, VolumeX, type IconNode} from 'lucide';

import type {Playback} from 'features/live/playback';
import type {Match} from 'features/match';
import {formatPlural} from 'features/match/plural';
import {live as strings} from 'i18n/en/live';

import {
  createButton,
  createElement,
  createIcon,
  createIconButton,
  createSpokenText,
  setChildren,
} from '../dom';
import {createScoreboard} from '../scoreboard';

function setButtonFace(
  button: HTMLButtonElement,
  icon: IconNode,
  label: string,
): void {
  button.ariaLabel = label;
  setChildren(button, createIcon(icon));
}

function createMuteButton(video: HTMLVideoElement): HTMLButtonElement {
  const button = createIconButton(VolumeX, strings.player.unmute, () => {
    video.muted = !video.muted;
  });
  video.addEventListener('volumechange', () =>
    setButtonFace(
      button,
      video.muted ? VolumeX : Volume2,
      video.muted ? strings.player.unmute : strings.player.mute,
    ),
  );
  return button;
}

/** An iPhone has no Fullscreen API for elements, so there the class alone fills the window. */
function createFullScreenButton(stage: HTMLElement) {
  function showFullScreen(isFullScreen: boolean) {
    stage.classList.toggle('full-screen', isFullScreen);
    setButtonFace(
      button,
      isFullScreen ? Minimize : Maximize,
      isFullScreen
        ? strings.player.exitFullScreen
        : strings.player.enterFullScreen,
    );
  }

  function setFullScreen(isFullScreen: boolean) {
    showFullScreen(isFullScreen);
    if (isFullScreen && document.fullscreenEnabled) {
      void stage.requestFullscreen();
    } else if (!isFullScreen && document.fullscreenElement === stage) {
      void document.exitFullscreen();
    }
  }

  const button = createIconButton(
    Maximize,
    strings.player.enterFullScreen,
    () => setFullScreen(!stage.classList.contains('full-screen')),
  );
  stage.addEventListener('fullscreenchange', () =>
    showFullScreen(document.fullscreenElement === stage),
  );
  return {button, setFullScreen};
}

/** The picture, with the match and the player's controls over it. */
export function createStage() {
  const element = createElement('div', 'stage theme-dark');
  const video = createElement('video', {
    playsinline: '',
    'aria-label': strings.player.label,
  });
  // Browsers start only muted video by themselves.
  video.muted = true;
  video.addEventListener('resize', () =>
    video.classList.toggle('portrait', video.videoHeight > video.videoWidth),
  );
  const badge = createElement('span', 'pill live-pill', strings.badge);
  const viewers = createElement('span', 'pill viewers-pill');
  const notice = createElement('div', {class: 'stage-notice', role: 'status'});
  const scoreboard = createElement('div', 'stage-scoreboard');
  const fullScreen = createFullScreenButton(element);
  setChildren(
    element,
    video,
    createElement(
      'div',
      'stage-bar',
      badge,
      viewers,
      createMuteButton(video),
      fullScreen.button,
    ),
    notice,
    scoreboard,
  );

  // A browser that is saving power refuses to start even muted video without a tap.
  const playButton = createButton(
    strings.player.play,
    'button primary',
    startVideo,
  );
  async function startVideo() {
    try {
      await video.play();
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') {
        setChildren(notice, playButton);
      }
    }
  }
  video.addEventListener('loadedmetadata', startVideo);

  return {
    element,
    video,

    showStatus(status: Playback['status']) {
      element.hidden = status === 'idle' || status === 'ended';
      element.dataset.status = status;
      badge.hidden = status !== 'playing' && status !== 'loading';
      notice.replaceChildren();
      if (element.hidden) {
        fullScreen.setFullScreen(false);
      } else if (status !== 'playing') {
        notice.append(
          createElement('span', 'stage-spinner'),
          createElement('h2', 'title', strings.status[status].title),
          createElement('p', 'secondary', strings.status[status].message),
        );
      }
    },

    showViewerCount(count: number) {
      setChildren(
        viewers,
        createIcon(Eye),
        ...createSpokenText(
          String(count),
          formatPlural(strings.viewers, count),
        ),
      );
    },

    showMatch(match: Match) {
      const board = createScoreboard(match);
      if (!board.isEqualNode(scoreboard.firstChild)) {
        setChildren(scoreboard, board);
      }
    },
  };
}
