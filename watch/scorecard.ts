import {
  getCurrentHole,
  getScorecard,
  type Nine,
  type ScorecardCell,
  type ScorecardRow,
} from 'features/match';
import {match as matchStrings} from 'i18n/en/match';

import {
  createElement,
  createSpokenText,
  patchChildren,
  type Child,
} from './dom';
import type {MountTab, WatchedRound} from './tabs';

function createRow(
  className: string,
  heading: Child,
  cells: Node[],
  total: string,
): HTMLElement {
  return createElement(
    'tr',
    className,
    createElement('th', {scope: 'row'}, heading),
    ...cells,
    createElement('td', 'total', total),
  );
}

function createScoreCell(cell: ScorecardCell): HTMLElement {
  const score = createElement(
    'span',
    '',
    createElement(
      'span',
      'stroke-dots',
      ...Array.from({length: cell.strokeCount}, () => createElement('i', '')),
    ),
    createElement('span', `gross ${cell.mark ?? ''}`, cell.text),
    cell.net !== null && createElement('span', 'net', String(cell.net)),
  );
  return createElement(
    'td',
    cell.isWinner ? 'winner' : '',
    ...createSpokenText(score, cell.spokenText),
  );
}

function createPlayerRow(
  {player, shortName, cells, nineTotal, roundTotal}: ScorecardRow,
  nine: Nine,
): HTMLElement {
  const row = createRow(
    `player side-${player.team}`,
    shortName,
    cells.map(createScoreCell),
    nineTotal,
  );
  if (nine === 'back' && roundTotal) {
    row.lastElementChild?.append(createElement('small', '', roundTotal));
  }
  return row;
}

function createNine({round, match}: WatchedRound, nine: Nine): HTMLElement {
  const {holes, par, rows, matchCells} = getScorecard(round, match, nine);
  const currentHole = match.isFinished
    ? null
    : getCurrentHole(round.scores, match.result);
  const createHeading = (text: string) =>
    createElement('th', {scope: 'col'}, text);
  const createHoleCells = (field: 'par' | 'strokeIndex') =>
    holes.map(hole => createElement('td', '', String(hole[field])));

  return createElement(
    'table',
    {class: 'scorecard', 'aria-label': matchStrings.segments[nine]},
    createElement(
      'colgroup',
      '',
      createElement('col', 'names'),
      ...holes.map(({number}) =>
        createElement('col', number === currentHole ? 'current' : ''),
      ),
      createElement('col', 'totals'),
    ),
    createElement(
      'thead',
      '',
      createElement(
        'tr',
        '',
        createHeading(matchStrings.shortSegments[nine]),
        ...holes.map(({number}) => createHeading(String(number))),
        createHeading(matchStrings.card.totals[nine]),
      ),
    ),
    createElement(
      'tbody',
      '',
      createRow(
        'detail',
        matchStrings.card.par,
        createHoleCells('par'),
        String(par),
      ),
      createRow(
        'detail',
        matchStrings.card.index,
        createHoleCells('strokeIndex'),
        '',
      ),
      ...rows.map(row => createPlayerRow(row, nine)),
      createRow(
        'detail running',
        matchStrings.card.match,
        matchCells.map(({text, leader, spokenText}) =>
          createElement(
            'td',
            leader ? `side-${leader}` : '',
            ...createSpokenText(text, spokenText),
          ),
        ),
        '',
      ),
    ),
  );
}

export const mountScorecard: MountTab = ({panel}) => ({
  update: watchedRound =>
    patchChildren(
      panel,
      createNine(watchedRound, 'front'),
      createNine(watchedRound, 'back'),
    ),
});
