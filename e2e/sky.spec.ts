import { expect, test } from '@playwright/test';

import { openScenario } from './support/scenarios';

const getChart = (page) => page.getByRole('slider', { name: /altitude chart/ });
const getTimeField = (page) => page.getByRole('button', { name: /^Time: / });

const getChartPoint = (box, fraction) => ({
  x: box.x + box.width * fraction,
  y: box.y + box.height / 2,
});

/** Presses the mouse on the chart and returns the function that moves it to a fraction of the width. */
const startDrag = async (page) => {
  await getChart(page).scrollIntoViewIfNeeded();
  const box = await getChart(page).boundingBox();
  const start = getChartPoint(box, 0.6);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  return (fraction) =>
    page.mouse.move(getChartPoint(box, fraction).x, start.y, { steps: 25 });
};

const swipeChart = async (page, { deltaX = 0, deltaY = 0 }) => {
  const { x, y } = getChartPoint(await getChart(page).boundingBox(), 0.5);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x, y }]);
  for (let step = 1; step <= 10; step++) {
    await dispatchTouch('touchMove', [
      { x: x + (deltaX * step) / 10, y: y + (deltaY * step) / 10 },
    ]);
  }
  await dispatchTouch('touchEnd', []);
};

for (const id of ['moon', 'sun']) {
  test.describe(`${id} chart`, () => {
    test.beforeEach(({ page }) => openScenario(page, id));

    test('previews the time under a drag', async ({ page }) => {
      const dragTo = await startDrag(page);

      await dragTo(0.25);

      await expect(getTimeField(page)).toHaveAccessibleName(
        'Time: 06:00, Preview',
      );
    });

    test('stays on the same day past the right edge', async ({ page }) => {
      const dragTo = await startDrag(page);

      await dragTo(1.04);

      await expect(getTimeField(page)).toContainText('23:59');
      await expect(page.getByRole('button', { name: /^Date: / })).toContainText(
        '17 Jan',
      );
    });

    test('does not move during a drag across the day', async ({ page }) => {
      const dragTo = await startDrag(page);
      const expectedBox = await getChart(page).boundingBox();

      // 12:10 is solar noon, whose headline has no countdown.
      for (const fraction of [0, 0.2, 0.32, 730 / 1440, 0.7, 1]) {
        await dragTo(fraction);

        expect(await getChart(page).boundingBox()).toEqual(expectedBox);
      }
    });
  });
}

test('the sun’s marker follows a drag below the horizon', async ({ page }) => {
  await openScenario(page, 'sun');
  const chartBox = await getChart(page).boundingBox();
  const dragTo = await startDrag(page);

  await dragTo(0.9);

  await expect(getTimeField(page)).toContainText('21:35');
  const marker = await page.getByTestId('altitude-marker').boundingBox();
  const pointer = getChartPoint(chartBox, 0.9);
  expect(marker.x + marker.width / 2).toBeCloseTo(pointer.x, 0);
  expect(marker.y).toBeGreaterThan(pointer.y);
});

test.describe('touch', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => openScenario(page, 'sun'));

  test('a horizontal swipe previews a time', async ({ page }) => {
    await swipeChart(page, { deltaX: 70 });

    await expect(getTimeField(page)).toHaveAccessibleName(
      'Time: 18:00, Preview',
    );
  });

  test('a vertical swipe scrolls and stays live', async ({ page }) => {
    const initialBox = await getChart(page).boundingBox();

    await swipeChart(page, { deltaY: -120 });

    await expect
      .poll(async () => (await getChart(page).boundingBox()).y)
      .toBeLessThan(initialBox.y - 50);
    await expect(getTimeField(page)).toContainText('Live');
  });
});

test('the stepper stays in view at the end of Moon', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScenario(page, 'moon');

  await page.getByText('Ecliptic latitude').scrollIntoViewIfNeeded();

  await expect(getTimeField(page)).toBeInViewport({ ratio: 1 });
});

test('pressing a phase scrolls back to its disc', async ({ page }) => {
  await openScenario(page, 'moon');
  await page.getByText('Ecliptic latitude').scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Full, 22 Jan' }).click();

  await expect(page.getByRole('heading', { name: 'Full Moon' })).toBeVisible();
  await expect(page.getByTestId('moon-disc').first()).toBeInViewport({
    ratio: 0.99,
  });
});
