import type {Page} from '@playwright/test';

import {getVideo} from './live';

/** The time code is a row of black and white cells: the low bits of the epoch time, in ms. */
const TIME_CODE_BIT_COUNT = 24;

type Options = {
  /** Draws the time on each frame, for `readDelayMs`. */
  hasTimeCode?: boolean;
  /** Delays each recording, as a phone's recorder does. */
  recorderGapMs?: number;
};

/** Replaces the page's camera with a slow pan over a drawn green. Call it before the camera opens. */
export async function installDrawnCamera(
  page: Page,
  {hasTimeCode = false, recorderGapMs = 0}: Options = {},
): Promise<void> {
  const bitCount = hasTimeCode ? TIME_CODE_BIT_COUNT : 0;
  await page.evaluate(installCamera, {bitCount, recorderGapMs});
}

/** Returns how long ago the frame on screen was drawn, on this machine's clock. */
export function readDelayMs(page: Page): Promise<number> {
  return getVideo(page).evaluate((video: HTMLVideoElement, bitCount) => {
    const context = new OffscreenCanvas(bitCount, 1).getContext('2d');
    if (!context) {
      throw new Error('The canvas has no 2d context');
    }
    context.imageSmoothingEnabled = false;
    context.drawImage(video, 0, 0, video.videoWidth, 16, 0, 0, bitCount, 1);
    const {data} = context.getImageData(0, 0, bitCount, 1);
    let timeCode = 0;
    for (let bit = 0; bit < bitCount; bit++) {
      timeCode += (data[bit * 4] ?? 0) > 127 ? 2 ** bit : 0;
    }
    return (Date.now() - timeCode) % 2 ** bitCount;
  }, TIME_CODE_BIT_COUNT);
}

/** Runs in the page, so it refers to nothing outside itself. */
function installCamera({
  bitCount,
  recorderGapMs,
}: {
  bitCount: number;
  recorderGapMs: number;
}) {
  const WIDTH = 720;
  const HEIGHT = 1280;
  const PAN = 60;
  const HORIZON = 560;

  function createContext(width: number) {
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height: HEIGHT,
    });
    return canvas.getContext('2d') as CanvasRenderingContext2D;
  }

  const scene = createContext(WIDTH + 2 * PAN);
  function fillBand(
    top: number,
    bottom: number,
    topColor: string,
    bottomColor: string,
  ) {
    const gradient = scene.createLinearGradient(0, top, 0, bottom);
    gradient.addColorStop(0, topColor);
    gradient.addColorStop(1, bottomColor);
    scene.fillStyle = gradient;
    scene.fillRect(0, top, scene.canvas.width, bottom - top);
  }
  fillBand(0, HORIZON, '#5f9bd0', '#dcebf3');
  fillBand(HORIZON, HEIGHT, '#4f8f45', '#2a5a28');
  scene.fillStyle = '#76b862';
  scene.ellipse(420, 760, 320, 80, 0, 0, 2 * Math.PI);
  scene.fill();
  // Grass gives the encoder as much detail as real footage does.
  for (let blade = 0; blade < 60_000; blade++) {
    scene.fillStyle = blade % 2 ? '#ffffff18' : '#00000022';
    scene.fillRect(
      Math.random() * scene.canvas.width,
      HORIZON + Math.random() * HEIGHT,
      2,
      6,
    );
  }
  scene.fillStyle = '#ffffff';
  scene.fillRect(460, 590, 5, 165);
  scene.fillStyle = '#f1be4c';
  scene.fill(new Path2D('M465 590 l58 18 l-58 18 z'));

  const frame = createContext(WIDTH);
  setInterval(() => {
    const nowMs = Date.now();
    frame.drawImage(scene.canvas, PAN * (Math.sin(nowMs / 2000) - 1), 0);
    for (let bit = 0; bit < bitCount; bit++) {
      frame.fillStyle =
        Math.floor(nowMs / 2 ** bit) % 2 ? '#ffffff' : '#000000';
      frame.fillRect((bit * WIDTH) / bitCount, 0, WIDTH / bitCount, 32);
    }
  }, 1000 / 30);

  const {mediaDevices} = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async constraints => {
    const audioTracks = constraints?.audio
      ? (await getUserMedia({audio: true})).getTracks()
      : [];
    return new MediaStream([
      ...frame.canvas.captureStream().getTracks(),
      ...audioTracks,
    ]);
  };

  window.MediaRecorder = class extends MediaRecorder {
    override set onstop(listener: (event: Event) => void) {
      this.addEventListener('stop', event =>
        setTimeout(listener, recorderGapMs, event),
      );
    }
  };
}
