import {SEGMENTS, type Bet} from 'domain/nassau';
import {
  formatBetHoles,
  formatBetKind,
  formatBetParent,
  formatBetPayout,
  formatBetProgress,
  formatPassedOver,
  formatPressReason,
  type Match,
} from 'features/match';
import {match as matchStrings} from 'i18n/en/match';

import {createElement, setChildren} from './dom';
import {createBetStatusPill} from './scoreboard';
import type {MountTab} from './tabs';

function createBetRow(bet: Bet, match: Match): HTMLElement {
  const progress = [
    formatBetParent(bet),
    formatBetProgress(bet, match.earlyEnd),
  ];
  const details = [
    formatPressReason(bet),
    progress.filter(Boolean).join(' · '),
    formatPassedOver(bet),
  ];
  const payout = formatBetPayout(bet, match);
  return createElement(
    'div',
    'bet',
    createElement(
      'div',
      '',
      createElement('strong', '', formatBetKind(bet)),
      createElement('span', 'secondary', ` · ${formatBetHoles(bet)}`),
      ...details.map(detail => detail && createElement('p', 'caption', detail)),
    ),
    createElement(
      'div',
      'bet-standing',
      createBetStatusPill(bet),
      payout && createElement('span', 'money', payout),
    ),
  );
}

/** Nests each bet under its parent. `match.result.bets` lists parents first. */
function createBetTrees(match: Match): Map<string, HTMLElement> {
  const itemsByKey = new Map<string, HTMLElement>();
  const pressListsByKey = new Map<string | null, HTMLElement>();
  for (const bet of match.result.bets) {
    const pressList = createElement('ul', '');
    const item = createElement('li', '', createBetRow(bet, match), pressList);
    itemsByKey.set(bet.key, item);
    pressListsByKey.set(bet.key, pressList);
    pressListsByKey.get(bet.parentKey)?.append(item);
  }
  return itemsByKey;
}

function createSegmentCards(match: Match): HTMLElement[] {
  const itemsByKey = createBetTrees(match);
  return SEGMENTS.map(segment =>
    createElement(
      'section',
      'card',
      createElement('h2', 'overline', matchStrings.segments[segment]),
      createElement('ul', 'bet-tree', itemsByKey.get(segment)),
    ),
  );
}

export const mountPresses: MountTab = ({panel}) => {
  let latestMatch: Match | undefined;

  // A hidden tree is not drawn: it can hold hundreds of bets.
  function renderIfShown() {
    if (latestMatch && !panel.hidden) {
      setChildren(panel, ...createSegmentCards(latestMatch));
    }
  }

  return {
    update({match}) {
      latestMatch = match;
      renderIfShown();
    },
    setActive: renderIfShown,
  };
};
