import {expect, type Page} from '@playwright/test';

import type {Hole} from 'domain/nassau';

export type RoundOptions = {
  courseName?: string;
  /** Without `holes`, the round uses the placeholder card. */
  holes?: readonly Hole[];
  /** Two or four players: side A, then side B. */
  players?: {name: string; handicap: string}[];
  stake?: string;
  autoPress?: 'Off' | 'Standard' | 'Degenerate';
  playersMayScore?: boolean;
};

const DEFAULT_PLAYERS = [
  {name: 'Maya', handicap: '0'},
  {name: 'Sam', handicap: '0'},
];

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

async function pasteCard(page: Page, holes: readonly Hole[]): Promise<void> {
  await getButton(page, 'Edit card').click();
  await getField(page, 'Hole 1 par').fill(holes.map(hole => hole.par).join());
  await getField(page, 'Hole 1 stroke index').fill(
    holes.map(hole => hole.strokeIndex).join(),
  );
  await getButton(page, 'Done').click();
}

/** Fills in the open New Round screen. */
export async function fillNewRound(
  page: Page,
  {
    courseName = 'Cedar Ridge',
    holes,
    players = DEFAULT_PLAYERS,
    stake = '5',
  }: RoundOptions = {},
): Promise<void> {
  await getField(page, 'Course name').fill(courseName);
  if (holes) {
    await pasteCard(page, holes);
  }
  const format = players.length === 2 ? 'Singles' : '4-Ball';
  await page.getByRole('radio', {name: format}).click();
  for (const [index, {name, handicap}] of players.entries()) {
    await getField(page, `Player ${index + 1} name`).fill(name);
    await getField(page, `Player ${index + 1} handicap`).fill(handicap);
  }
  await getField(page, 'Stake for each bet').fill(stake);
}

/** Goes from Home through both set-up steps to the new round's scorecard. */
export async function setUpRound(
  page: Page,
  options: RoundOptions = {},
): Promise<void> {
  await getButton(page, 'New Round').click();
  await fillNewRound(page, options);
  await getButton(page, 'Next: Match Rules').click();
  if (options.autoPress) {
    await page.getByRole('radio', {name: options.autoPress}).click();
  }
  if (options.playersMayScore) {
    await page.getByRole('switch', {name: 'Players may enter scores'}).click();
  }
  await getButton(page, 'Start').click();
  await expect(page.getByRole('tab', {name: 'Scorecard'})).toBeVisible();
}

/** Waits for the open round's code to arrive from the server, and returns it. */
export function getRoundCode(page: Page): Promise<string> {
  return page
    .getByRole('button', {name: /^Share/})
    .getByText(/^[A-Z2-9]{6}$/)
    .innerText();
}
