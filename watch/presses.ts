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

/** The bets that a segment lists until the viewer asks for all. */
const INITIAL_BET_COUNT = 20;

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

  function expandSegment(segment: Segment) {
    expandedSegments.add(segment);
    renderIfShown();
  }

  function createSegmentCard(segment: Segment, match: Match): HTMLElement {
    const bets = match.result.bets.filter(bet => bet.segment === segment);
    const visibleBets = expandedSegments.has(segment)
      ? bets
      : bets.slice(0, INITIAL_BET_COUNT);
    return createElement(
      'section',
      'card',
      createElement('h2', 'overline', matchStrings.segments[segment]),
      createBetTree(visibleBets, match),
      visibleBets.length < bets.length &&
        createButton(
          interpolate(watchStrings.showAllBets, {count: bets.length}),
          'button compact',
          () => expandSegment(segment),
        ),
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
