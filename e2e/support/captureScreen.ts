import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';

const NOTCH_INSETS = {top: 47, bottom: 34};

const PHONE_LAYOUTS = [
  {
    name: '360x640',
    width: 360,
    height: 640,
    insets: {top: 24, bottom: 0},
    textScale: 1,
  },
  {
    name: '360x640-large-text',
    width: 360,
    height: 640,
    insets: {top: 24, bottom: 0},
    textScale: 1.3,
  },
  {
    name: '430x932',
    width: 430,
    height: 932,
    insets: NOTCH_INSETS,
    textScale: 1,
  },
  {
    name: '390x844',
    width: 390,
    height: 844,
    insets: NOTCH_INSETS,
    textScale: 1,
  },
];

const WATCH_PAGE_LAYOUTS = [
  {name: 'laptop', width: 1280, height: 800},
  {name: '360x640', width: 360, height: 640},
  {name: '390x844', width: 390, height: 844},
];

/** Stands in for the system text size, which react-native-web does not have. */
function scaleText(page: Page, textScale: number): Promise<void> {
  return page.evaluate(scale => {
    document.documentElement.style.setProperty('--text-scale', String(scale));
    const rules = [...document.styleSheets].flatMap(sheet => [
      ...sheet.cssRules,
    ]);
    for (const {style} of rules.filter(rule => rule instanceof CSSStyleRule)) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property);
        if (value.endsWith('px')) {
          style.setProperty(property, `calc(${value} * var(--text-scale))`);
        }
      }
    }
  }, textScale);
}

/** Waits out the frames in which measured layouts react to a new size. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 10; frame++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function saveScreenshot(page: Page, directory: string, name: string) {
  await waitForLayout(page);
  await page.screenshot({path: `screenshots/${directory}/${name}.png`});
}

async function expectNoAxeViolations(page: Page, name: string) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `axe violations in ${name}`).toEqual([]);
}

/** Saves the app's current screen in each phone layout, and checks it with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const layout of PHONE_LAYOUTS) {
    await page.setViewportSize(layout);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: layout.insets,
    });
    await scaleText(page, layout.textScale);
    await saveScreenshot(
      page,
      `${test.info().project.name}/${layout.name}`,
      name,
    );
  }
  await expectNoAxeViolations(page, name);
}

/** Saves the watch page on a laptop and on phones, and checks it with axe. */
export async function captureWatchPage(
  page: Page,
  name: string,
): Promise<void> {
  for (const layout of WATCH_PAGE_LAYOUTS) {
    await page.setViewportSize(layout);
    await saveScreenshot(
      page,
      `${test.info().project.name}/watch-${layout.name}`,
      name,
    );
  }
  await expectNoAxeViolations(page, name);
}
