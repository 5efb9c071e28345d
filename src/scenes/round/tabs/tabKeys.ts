import type {Round} from 'data/redux/rounds';

const VIEWER_TABS = [
  'scorecard',
  'presses',
  'chat',
  'moments',
  'stream',
] as const;

const PLAYER_TABS = [
  'scorecard',
  'presses',
  'match',
  'payout',
  'chat',
  'moments',
  'stream',
] as const;

const CAPTAIN_TABS = [...PLAYER_TABS, 'duel'] as const;

export type TabKey = (typeof CAPTAIN_TABS)[number];

/** The host always has the Duel tab, to start one; players have it during a duel. */
export function getTabKeys(
  role: Round['role'],
  duel: Round['duel'],
): readonly TabKey[] {
  if (role === 'viewer') {
    return VIEWER_TABS;
  }
  return role === 'host' || duel ? CAPTAIN_TABS : PLAYER_TABS;
}
