import type {RoundEvent, RoundSnapshot} from 'data/api/types';
import type {Match} from 'features/match';

import {getElement} from './dom';

export type WatchedRound = {round: RoundSnapshot; match: Match};

export type TabContext = {
  panel: HTMLElement;
  /** The snapshot that the page was served with. */
  initialRound: RoundSnapshot;
  /** Shows a count or a word on the tab. Empty text hides it. */
  setBadge(text: string): void;
};

export type Tab = {
  /** Called at start and whenever the snapshot changes. */
  update?(watchedRound: WatchedRound): void;
  handleEvent?(event: RoundEvent): void;
  /** Called at start and whenever events may have been missed. */
  refetch?(): void;
  setActive?(isActive: boolean): void;
};

export type MountTab = (context: TabContext) => Tab;

const INDEX_STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};

/** Mounts each tab in its panel of the served page. The address's hash selects one. */
export function mountTabs(
  mountByName: Record<string, MountTab>,
  initialRound: RoundSnapshot,
): Tab[] {
  const entries = Object.entries(mountByName).map(([name, mountTab]) => {
    const panel = getElement(`${name}-panel`);
    const badge = getElement(`${name}-badge`);
    const tab = mountTab({
      panel,
      initialRound,
      setBadge: text => badge.replaceChildren(text),
    });
    return {name, panel, tab, button: getElement(`${name}-tab`)};
  });

  function selectTab(selectedIndex: number) {
    entries.forEach(({name, panel, tab, button}, index) => {
      const isActive = index === selectedIndex;
      panel.hidden = !isActive;
      button.ariaSelected = String(isActive);
      button.tabIndex = isActive ? 0 : -1;
      tab.setActive?.(isActive);
      if (isActive) {
        document.body.dataset.tab = name;
        history.replaceState(
          null,
          '',
          index === 0 ? location.pathname : `#${name}`,
        );
      }
    });
  }

  entries.forEach(({button}, index) => {
    button.addEventListener('click', () => selectTab(index));
    button.addEventListener('keydown', ({key}) => {
      const step = INDEX_STEP_BY_KEY[key];
      if (step) {
        const nextIndex = (index + step + entries.length) % entries.length;
        selectTab(nextIndex);
        entries[nextIndex]?.button.focus();
      }
    });
  });
  selectTab(
    Math.max(
      0,
      entries.findIndex(({name}) => location.hash === `#${name}`),
    ),
  );
  return entries.map(({tab}) => tab);
}
