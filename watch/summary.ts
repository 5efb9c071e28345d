import {ArrowRight, Trophy} from 'lucide';

import {
  formatBetCount,
  formatTerms,
  getPayments,
  getSettlementSummary,
  getShortName,
  type Match,
  type MatchPlayer,
} from 'features/match';
import {match as matchStrings} from 'i18n/en/match';
import {watch as watchStrings} from 'i18n/en/watch';
import {interpolate} from 'i18n/interpolate';
import {formatAge} from 'utils/dates';
import {getInitial} from 'utils/text';

import {
  createElement,
  createIcon,
  createSpokenText,
  getElement,
  patchChildren,
} from './dom';
import {
  createBetStatusPill,
  createHoleStrip,
  createScoreboard,
} from './scoreboard';
import type {WatchedRound} from './tabs';

function createSegmentStatuses({result}: Match): HTMLElement {
  return createElement(
    'div',
    'segments',
    ...result.bets
      .filter(bet => bet.kind === 'base')
      .map(bet =>
        createElement(
          'div',
          '',
          createElement(
            'span',
            'overline',
            matchStrings.shortSegments[bet.segment],
          ),
          createBetStatusPill(bet),
        ),
      ),
  );
}

function createPayer(player: MatchPlayer, {players}: Match): HTMLElement {
  const name = getShortName(player, players);
  return createElement(
    'span',
    'payer',
    createElement(
      'span',
      `avatar tone-side${player.team}Solid`,
      getInitial(name),
    ),
    createElement('span', 'truncated', name),
  );
}

function createPayments(match: Match): HTMLElement | false {
  const payments = getPayments(match);
  const title = match.isFinished
    ? matchStrings.settlement.whoPaysWhom
    : watchStrings.closedBets;
  return (
    payments.length > 0 &&
    createElement(
      'section',
      'card',
      createElement('h2', 'overline', title),
      ...payments.map(({from, to, amount, sentence}) =>
        createElement(
          'p',
          '',
          ...createSpokenText(
            createElement(
              'span',
              'payment',
              createPayer(from, match),
              createIcon(ArrowRight),
              createPayer(to, match),
              createElement('strong', 'money', amount),
            ),
            sentence,
          ),
        ),
      ),
    )
  );
}

function createResult(match: Match): HTMLElement {
  const {headline, amount, hasSeveralWinners, earlyEndNote} =
    getSettlementSummary(match);
  return createElement(
    'section',
    'card result',
    createIcon(Trophy),
    createElement('h2', 'title', headline),
    amount
      ? createElement(
          'p',
          'result-amount',
          amount,
          hasSeveralWinners &&
            createElement('small', '', ` ${matchStrings.settlement.each}`),
        )
      : createElement('p', 'secondary', matchStrings.settlement.nobodyPays),
    earlyEndNote && createElement('p', 'caption', earlyEndNote),
  );
}

function formatDetails({round}: WatchedRound): string {
  const {cardUpdatedAt, status} = round;
  return [
    formatTerms(round),
    status === 'active' &&
      cardUpdatedAt &&
      interpolate(watchStrings.updated, {age: formatAge(cardUpdatedAt)}),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Draws everything outside the tabs: the heading, the scoreboard and the money. */
export function renderSummary(watchedRound: WatchedRound): void {
  const {round, match} = watchedRound;
  patchChildren(getElement('course-name'), round.courseName);
  patchChildren(getElement('round-details'), formatDetails(watchedRound));
  patchChildren(
    getElement('round-status'),
    match.isFinished
      ? createElement('span', 'pill tone-gold', matchStrings.scoreboard.final)
      : createElement('span', 'pill tone-sideA', watchStrings.inPlay),
  );
  patchChildren(getElement('scoreboard'), createScoreboard(match));
  patchChildren(getElement('result'), match.isFinished && createResult(match));
  patchChildren(
    getElement('standings'),
    createElement(
      'section',
      'card',
      createElement(
        'h2',
        'overline',
        `${matchStrings.card.match} · ${formatBetCount(match.result.bets.length)}`,
      ),
      createHoleStrip(match),
      createSegmentStatuses(match),
    ),
    createPayments(match),
  );
}
