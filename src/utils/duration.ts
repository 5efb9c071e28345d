function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "0:07" or "1:04:12", rounded to the nearest second. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes;
  return `${prefix}:${padToTwoDigits(wholeSeconds % 60)}`;
}
