import {execFileSync} from 'node:child_process';

/** Returns one second of a test pattern as H.264 in MP4. */
export function createClip(): Blob {
  const content = execFileSync('ffmpeg', [
    ...[
      '-loglevel',
      'error',
      '-f',
      'lavfi',
      '-i',
      'testsrc2=size=180x320:duration=1',
    ],
    ...[
      '-pix_fmt',
      'yuv420p',
      '-movflags',
      'frag_keyframe',
      '-f',
      'mp4',
      'pipe:',
    ],
  ]);
  return new Blob([content], {type: 'video/mp4'});
}
