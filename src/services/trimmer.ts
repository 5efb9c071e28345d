export interface TrimRange {
  startSeconds: number;
  endSeconds: number;
}

/** Each method leaves its input in place and resolves to the URI of a new temporary file. */
export interface TrimmerService {
  trimVideo(videoUri: string, range: TrimRange): Promise<string>;
  /** Writes the frame at `timeSeconds` as a JPEG at most `maxWidth` pixels wide. */
  extractFrame(
    videoUri: string,
    timeSeconds: number,
    maxWidth: number,
  ): Promise<string>;
}
