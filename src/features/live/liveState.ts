import type {LiveState} from 'services/live';

/** Whether a broadcast has started and not ended. */
export function isOnAir(live: {state: LiveState} | null | undefined): boolean {
  return live != null && live.state !== 'idle' && live.state !== 'ended';
}
