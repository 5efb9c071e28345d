import {act} from '@testing-library/react-native';

/** Advances Jest's fake timers, and renders what they change. */
export function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}
