import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type {ThemeName} from 'theme/tokens';

import {API_URL} from './addresses';

export type TestOptions = {theme: ThemeName};

type Fixtures = {
  /** Opens a blank page with storage of its own. An uncaught error in it fails the test. */
  openBrowser: (options?: BrowserContextOptions) => Promise<Page>;
  /** Opens the app on Home on a new phone, in the project's theme. */
  openPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** A browser on the watch site's front page, in the project's theme. */
  watchPage: Page;
};

async function selectSunlightTheme(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('radio', {name: 'Sunlight'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
}

export const test = base.extend<TestOptions & Fixtures>({
  theme: ['dark', {option: true}],

  openBrowser: async ({browser}, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', event => uncaughtErrors.push(event.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openPhone: async ({openBrowser, theme}, provide) => {
    await provide(async options => {
      const page = await openBrowser(options);
      await page.goto('/');
      if (theme === 'sunlight') {
        await selectSunlightTheme(page);
      }
      return page;
    });
  },

  watchPage: async ({openBrowser, theme}, provide) => {
    const page = await openBrowser();
    await page.goto(API_URL);
    if (theme === 'sunlight') {
      await page.getByRole('button', {name: 'Use the Sunlight theme'}).click();
    }
    await provide(page);
  },
});

export {expect};
