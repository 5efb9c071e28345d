import {useEffect, useState} from 'react';

import {useServices} from 'services';
import type {RecordedClip} from 'services/camera';

export const FILMSTRIP_FRAME_COUNT = 8;
const FRAME_WIDTH = 160;

/** Evenly spaced frames of `clip`, as they are extracted. The files are deleted on unmount. */
export function useFilmstrip({uri, durationSeconds}: RecordedClip): string[] {
  const {trimmer, files} = useServices();
  const [frameUris, setFrameUris] = useState<string[]>([]);

  useEffect(() => {
    let isMounted = true;
    const extractedUris: string[] = [];

    async function extractFrames() {
      for (let index = 0; index < FILMSTRIP_FRAME_COUNT && isMounted; index++) {
        const timeSeconds =
          ((index + 0.5) / FILMSTRIP_FRAME_COUNT) * durationSeconds;
        extractedUris.push(
          await trimmer.extractFrame(uri, timeSeconds, FRAME_WIDTH),
        );
        setFrameUris([...extractedUris]);
      }
    }

    // The frames are decoration: trimming works without them.
    const extraction = extractFrames().catch(() => {});
    return () => {
      isMounted = false;
      void extraction.then(() =>
        Promise.allSettled(extractedUris.map(files.deleteTemporaryFile)),
      );
    };
  }, [durationSeconds, files, trimmer, uri]);

  return frameUris;
}
