// Decides when a player is mounted. The watch page shares it, so it imports no React.
import type {LiveState} from 'services/live';

export const LOAD_TIMEOUT_MS = 20_000;
export const STALL_TIMEOUT_MS = 10_000;
export const PLAYLIST_POLL_INTERVAL_MS = 2000;

export interface Stream {
  state: LiveState;
  /** Absolute, or relative to the page. */
  playlistUrl: string;
}

export interface Playback {
  /** `loading` and `playing` have a mounted player. */
  status: Exclude<LiveState, 'live'> | 'loading' | 'playing';
  /** The playlist to play, or null when no player should be mounted. */
  playlistUrl: string | null;
}

export interface PlaybackController {
  /** `isVisible` is false while the stream is off screen, so that nothing is downloaded. */
  update(stream: Stream | null, isVisible: boolean): void;
  reportPosition(positionSeconds: number): void;
  /** The player failed or reached the end. */
  reportStopped(): void;
}

export const IDLE_PLAYBACK: Playback = {status: 'idle', playlistUrl: null};

/** Calls `onChange` once the playlist has advanced. Returns the cancel function. */
function watchPlaylist(url: string, onChange: () => void): () => void {
  const controller = new AbortController();
  let firstText: string | undefined;

  async function poll() {
    const response = await fetch(url, {signal: controller.signal});
    if (response.ok) {
      const text = await response.text();
      firstText ??= text;
      if (text !== firstText && !controller.signal.aborted) {
        onChange();
      }
    }
  }

  // A failed request is repeated at the next interval.
  const pollSafely = () => poll().catch(() => {});
  const timer = setInterval(pollSafely, PLAYLIST_POLL_INTERVAL_MS);
  pollSafely();
  return () => {
    clearInterval(timer);
    controller.abort();
  };
}

/**
 * AVPlayer and ExoPlayer give up on a playlist that stops advancing, well before the stream is
 * `reconnecting`. So a failed or stalled player is unmounted, and a new one is mounted when
 * segments resume.
 */
export function createPlaybackController(
  onChange: (playback: Playback) => void,
): PlaybackController {
  let stream: Stream | null = null;
  let isVisible = false;
  let playback = IDLE_PLAYBACK;
  let lastPositionSeconds: number | undefined;
  let cancelWait = () => {};

  function setPlayback(
    status: Playback['status'],
    playlistUrl: string | null = null,
  ) {
    cancelWait();
    if (playlistUrl) {
      const timer = setTimeout(
        reportStopped,
        status === 'loading' ? LOAD_TIMEOUT_MS : STALL_TIMEOUT_MS,
      );
      cancelWait = () => clearTimeout(timer);
    }
    if (status !== playback.status || playlistUrl !== playback.playlistUrl) {
      playback = {status, playlistUrl};
      onChange(playback);
    }
  }

  function followStream() {
    lastPositionSeconds = undefined;
    if (stream?.state === 'live') {
      setPlayback('loading', isVisible ? stream.playlistUrl : null);
    } else {
      setPlayback(stream?.state ?? 'idle');
    }
  }

  function reportStopped() {
    if (!playback.playlistUrl) {
      return;
    }
    if (stream?.state === 'live') {
      setPlayback('reconnecting');
      cancelWait = watchPlaylist(stream.playlistUrl, followStream);
    } else {
      followStream();
    }
  }

  return {
    update(nextStream, isNowVisible) {
      const isSamePlaylist =
        nextStream?.playlistUrl === stream?.playlistUrl &&
        isNowVisible === isVisible;
      const isUnchanged = isSamePlaylist && nextStream?.state === stream?.state;
      // The picture runs behind, so a viewer sees the last seconds after the host has stopped.
      const isPlayingOut =
        isSamePlaylist &&
        nextStream?.state === 'ended' &&
        playback.status === 'playing';
      stream = nextStream;
      isVisible = isNowVisible;
      if (!isUnchanged && !isPlayingOut) {
        followStream();
      }
    },

    reportPosition(positionSeconds) {
      const hasAdvanced =
        lastPositionSeconds !== undefined &&
        positionSeconds !== lastPositionSeconds;
      lastPositionSeconds = positionSeconds;
      if (hasAdvanced && playback.playlistUrl) {
        setPlayback('playing', playback.playlistUrl);
      }
    },

    reportStopped,
  };
}
