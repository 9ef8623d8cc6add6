import { test } from '@playwright/test';

const LARGE_TEXT_SCALE = 1.3;

const PHONES = [
  { name: '320x568', width: 320, height: 568, top: 20, bottom: 0 },
  { name: '390x844', width: 390, height: 844, top: 47, bottom: 34 },
  { name: '430x932', width: 430, height: 932, top: 59, bottom: 34 },
];

/** Browsers have no system text size, so this scales each text node as a phone would. */
const scaleText = (page) =>
  page.evaluate((scale) => {
    const selector = '#phone :is([dir=auto], [dir=auto] span, input)';
    [...document.querySelectorAll(selector)]
      .filter((element) => element.getAttribute('aria-hidden') !== 'true')
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      })
      .forEach(({ element, fontSize, lineHeight }) => {
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      });
  }, LARGE_TEXT_SCALE);

/**
 * Declares a test for each phone. It calls reachState(page), then writes
 * screenshots/<phone>/<name>.png and the same state at 130% text size.
 */
export const captureState = (name, reachState) => {
  for (const { name: phoneName, width, height, top, bottom } of PHONES) {
    test(`${name} ${phoneName}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top, bottom },
      });

      await reachState(page);
      // Lets images decode and transitions finish.
      await page.waitForTimeout(700);
      await page.screenshot({ path: `screenshots/${phoneName}/${name}.png` });

      await scaleText(page);
      await page.waitForTimeout(200);
      await page.screenshot({
        path: `screenshots/${phoneName}-large-text/${name}.png`,
      });
    });
  }
};
