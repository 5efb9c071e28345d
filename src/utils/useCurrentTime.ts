import {useEffect, useState} from 'react';

/** Returns the epoch time in milliseconds, read every `intervalMs`. Null stops the updates. */
export function useCurrentTime(intervalMs: number | null): number {
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(() => {
    if (intervalMs !== null) {
      const timer = setInterval(() => setTimeMs(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs]);

  return timeMs;
}
