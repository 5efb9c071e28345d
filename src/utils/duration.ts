/** "0:07", rounded to the nearest second. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  const paddedSeconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${paddedSeconds}`;
}
