import type HlsPlayer from 'hls.js';

const HLS_MIME_TYPE = 'application/vnd.apple.mpegurl';

// hls.js plays slightly faster when it is behind, and buffers one more second after each stall.
const HLS_CONFIG = {
  // The content security policy allows no blob: worker.
  enableWorker: false,
  // A second more than the playlist's start offset, so that catching up never drains the buffer.
  liveSyncDuration: 7,
  liveMaxLatencyDuration: 20,
  maxLiveSyncPlaybackRate: 1.05,
  backBufferLength: 30,
};

export type Player = {
  /** The program date-time of the frame on screen, once it is known. */
  getProgramTimeMs(): number | undefined;
  detach(): void;
};

/** Safari's video element, which plays HLS itself and reports its dates. */
type NativeHlsVideo = HTMLVideoElement & {getStartDate(): Date};

// Chromium also plays HLS, but reports no dates and starts a segment further behind.
function hasNativeHls(video: HTMLVideoElement): video is NativeHlsVideo {
  return 'getStartDate' in video && video.canPlayType(HLS_MIME_TYPE) !== '';
}

function attachNativePlayer(
  video: NativeHlsVideo,
  playlistUrl: string,
): Player {
  video.src = playlistUrl;
  return {
    getProgramTimeMs: () =>
      video.getStartDate().getTime() + video.currentTime * 1000,
    detach() {
      video.removeAttribute('src');
      video.load();
    },
  };
}

function attachHlsPlayer(
  video: HTMLVideoElement,
  playlistUrl: string,
  onError: () => void,
): Player {
  let hls: HlsPlayer | undefined;
  let isDetached = false;

  async function loadPlayer() {
    const {default: Hls} = await import('hls.js/light');
    if (!isDetached) {
      hls = new Hls(HLS_CONFIG);
      hls.on(Hls.Events.ERROR, (_event, {fatal}) => fatal && onError());
      hls.loadSource(playlistUrl);
      hls.attachMedia(video);
    }
  }

  loadPlayer().catch(onError);
  return {
    getProgramTimeMs: () => hls?.playingDate?.getTime(),
    detach() {
      isDetached = true;
      hls?.destroy();
    },
  };
}

/** Plays `playlistUrl` in `video`. hls.js is downloaded on first use, where it is needed. */
export function attachPlayer(
  video: HTMLVideoElement,
  playlistUrl: string,
  onError: () => void,
): Player {
  return hasNativeHls(video)
    ? attachNativePlayer(video, playlistUrl)
    : attachHlsPlayer(video, playlistUrl, onError);
}
