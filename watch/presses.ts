import {SEGMENTS, type Bet, type Segment} from 'domain/nassau';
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
import {watch as watchStrings} from 'i18n/en/watch';
import {interpolate} from 'i18n/interpolate';

import {createButton, createElement, patchChildren} from './dom';
import {createBetStatusPill} from './scoreboard';
import type {MountTab} from './tabs';

const COLLAPSED_BET_COUNT = 20;

/** Returns the `COLLAPSED_BET_COUNT` bets nearest to the base bet, in tree order. */
function getShallowestBets(bets: Bet[]): Bet[] {
  const shallowestBets = new Set(
    [...bets].sort((a, b) => a.depth - b.depth).slice(0, COLLAPSED_BET_COUNT),
  );
  return bets.filter(bet => shallowestBets.has(bet));
}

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
      createElement('p', 'caption', details.filter(Boolean).join('\n')),
    ),
    createElement(
      'div',
      'bet-standing',
      createBetStatusPill(bet),
      payout && createElement('span', 'money', payout),
    ),
  );
}

/** Nests each bet under its parent. `bets` must list parents first. */
function createBetTree(bets: Bet[], match: Match): HTMLElement {
  const tree = createElement('ul', 'bet-tree');
  const listsByParentKey = new Map<string | null, HTMLElement>([[null, tree]]);
  for (const bet of bets) {
    const pressList = createElement('ul', '');
    listsByParentKey.set(bet.key, pressList);
    listsByParentKey
      .get(bet.parentKey)
      ?.append(createElement('li', '', createBetRow(bet, match), pressList));
  }
  return tree;
}

export const mountPresses: MountTab = ({panel}) => {
  const expandedSegments = new Set<Segment>();
  let latestMatch: Match | undefined;

  function toggleSegment(segment: Segment) {
    if (!expandedSegments.delete(segment)) {
      expandedSegments.add(segment);
    }
    renderIfShown();
  }

  function createSegmentCard(segment: Segment, match: Match): HTMLElement {
    const bets = match.result.bets.filter(bet => bet.segment === segment);
    const isExpanded = expandedSegments.has(segment);
    return createElement(
      'section',
      'card',
      createElement(
        'div',
        'segment-header',
        createElement('h2', 'overline', matchStrings.segments[segment]),
        bets.length > COLLAPSED_BET_COUNT &&
          createButton(
            isExpanded
              ? watchStrings.showFewerBets
              : interpolate(watchStrings.showAllBets, {count: bets.length}),
            'button compact',
            () => toggleSegment(segment),
          ),
      ),
      createBetTree(isExpanded ? bets : getShallowestBets(bets), match),
    );
  }

  // A hidden tree is not drawn: it can hold hundreds of bets.
  function renderIfShown() {
    const match = latestMatch;
    if (match && !panel.hidden) {
      patchChildren(
        panel,
        ...SEGMENTS.map(segment => createSegmentCard(segment, match)),
      );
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
