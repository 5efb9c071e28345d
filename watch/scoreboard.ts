import type {Bet, Side} from 'domain/nassau';
import {
  formatBetStatus,
  formatHolesWon,
  formatSpokenBetStatus,
  getBetTone,
  getScoreboard,
  type Match,
} from 'features/match';

import {createElement, createSpokenText} from './dom';

export function createScoreboard(match: Match): HTMLElement {
  const {sides, status, progress, spokenText} = getScoreboard(match);
  const createSide = (side: Side) =>
    createElement(
      'div',
      `scoreboard-side side-${side}`,
      createElement('strong', '', sides[side].names),
      createElement('small', '', sides[side].net),
    );
  return createElement(
    'div',
    {class: 'scoreboard theme-dark', role: 'img', 'aria-label': spokenText},
    createSide('A'),
    createElement(
      'div',
      'scoreboard-status',
      createElement('strong', '', status),
      createElement('small', '', progress),
    ),
    createSide('B'),
  );
}

export function createHoleStrip({result}: Match): HTMLElement {
  return createElement(
    'div',
    {
      class: 'hole-strip',
      role: 'img',
      'aria-label': formatHolesWon(result.holeResults),
    },
    ...result.holeResults.map(outcome =>
      createElement('span', `hole-${outcome ?? 'open'}`),
    ),
  );
}

export function createBetStatusPill(bet: Bet): HTMLElement {
  return createElement(
    'span',
    `pill tone-${getBetTone(bet)}`,
    ...createSpokenText(formatBetStatus(bet), formatSpokenBetStatus(bet)),
  );
}
