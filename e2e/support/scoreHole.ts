import type {Page} from '@playwright/test';

/** Taps one key of the entry panel per player. 'X' is a pick-up. */
export async function scoreHole(
  page: Page,
  grossByName: Record<string, number | 'X'>,
): Promise<void> {
  for (const [playerName, gross] of Object.entries(grossByName)) {
    const name = `${playerName} ${gross === 'X' ? 'picked up' : gross}`;
    await page.getByRole('radio', {name, exact: true}).click();
  }
}

/** Finds a scorecard cell that holds `gross`, on any phone. */
export function getScoreCell(
  page: Page,
  playerName: string,
  hole: number,
  gross: number,
) {
  return page.getByLabel(
    new RegExp(`^${playerName}, hole ${hole}, ${gross}(,|$)`),
  );
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name}).click();
}
