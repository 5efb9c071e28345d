import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns an event handler that always runs the latest `callback` but never
 * changes identity, so that memoised children do not re-render.
 */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: Args) => latestCallback.current(...args), []);
}
