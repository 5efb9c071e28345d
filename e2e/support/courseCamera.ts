import type {Page} from '@playwright/test';

/** Replaces the camera's test pattern with a drawn green. Each opening shows another time of day. */
export function installCourseCamera(page: Page): Promise<void> {
  return page.evaluate(() => {
    const skies = [
      ['#3E6C8E', '#CFE3EE'],
      ['#6B4A7A', '#F5B97A'],
      ['#5F7482', '#DDE3E5'],
      ['#1F6FB8', '#BFE3FA'],
    ];
    const openCamera = navigator.mediaDevices.getUserMedia.bind(
      navigator.mediaDevices,
    );
    let openCount = 0;

    navigator.mediaDevices.getUserMedia = async () => {
      const microphone = await openCamera({audio: true});
      const [skyTop = '', skyBottom = ''] =
        skies[openCount % skies.length] ?? [];
      const flagX = 150 + (openCount++ % skies.length) * 24;
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 360,
        height: 640,
      });
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      const backdrop = context.createLinearGradient(0, 0, 0, 640);
      backdrop.addColorStop(0, skyTop);
      backdrop.addColorStop(0.45, skyBottom);
      backdrop.addColorStop(0.45, '#2F5D33');
      backdrop.addColorStop(0.65, '#4C8A42');
      backdrop.addColorStop(1, '#1B3A1C');

      const stream = canvas.captureStream();
      const timer = setInterval(() => {
        if (stream.getVideoTracks()[0]?.readyState === 'ended') {
          clearInterval(timer);
        }
        const ballY = 500 - ((performance.now() / 40) % 120);
        const shapes: [string | CanvasGradient, string][] = [
          [backdrop, 'M0 0h360v640H0z'],
          ['#74B25E', 'M10 400a170 62 0 1 0 340 0a170 62 0 1 0-340 0'],
          ['#E8D9A8', 'M-30 490a70 22 0 1 0 140 0a70 22 0 1 0-140 0'],
          ['#FFFFFF', `M${flagX} 250h3v130h-3z`],
          ['#F1BE4C', `M${flagX + 3} 250l42 14l-42 14z`],
          ['#FFFFFF', `M${flagX - 5} ${ballY}a5 5 0 1 0 10 0a5 5 0 1 0-10 0`],
        ];
        for (const [fill, path] of shapes) {
          context.fillStyle = fill;
          context.fill(new Path2D(path));
        }
      }, 66);

      microphone.getAudioTracks().forEach(track => stream.addTrack(track));
      return stream;
    };
  });
}
