import { expect, test } from '@playwright/test';

import { getVisibleText, openScenario } from './support/scenarios';

const pressKey = async (page, key, count) => {
  for (let index = 0; index < count; index++) await page.keyboard.press(key);
};

test('the arrow keys aim the default preview at the moon and turn it green', async ({
  page,
}) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'Turn right')).toBeVisible();

  await pressKey(page, 'ArrowRight', 21);
  await pressKey(page, 'ArrowUp', 12);

  await expect(getVisibleText(page, 'On target')).toBeVisible();
  await expect(page.getByTestId('target-backdrop')).toHaveCSS('opacity', '1');
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(5, 46, 22)',
  );
});

test('dragging aims the phone', async ({ page }) => {
  await openScenario(page, 'finder');

  await page.mouse.move(100, 500);
  await page.mouse.down();
  await page.mouse.move(240, 420, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'On target')).toBeVisible();
});

test('the tab bar is not green on another tab', async ({ page }) => {
  await openScenario(page, 'finder-on-target');

  await page.getByRole('tab', { name: 'Locations' }).click();

  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(17, 17, 17)',
  );
});

test('turning the phone does not redraw the dial', async ({ page }) => {
  await openScenario(page, 'finder');
  const dial = page.getByTestId('compass-dial').locator('svg');
  const initialMarkup = await dial.innerHTML();

  await pressKey(page, 'ArrowLeft', 10);

  await expect(getVisibleText(page, '62° right')).toBeVisible();
  expect(await dial.innerHTML()).toBe(initialMarkup);
});

test('query parameters set the time, the position and the pose', async ({
  page,
}) => {
  await page.goto(
    '/?time=2027-01-20T03:00:00Z&latitude=25.76&longitude=-80.19&timezone=America/New_York&heading=34&pitch=60',
  );

  await expect(getVisibleText(page, '34° NE · True north')).toBeVisible();
  await expect(getVisibleText(page, '28° up')).toBeVisible();
});

test('the Finder makes no request to another origin', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openScenario(page, 'finder');

  expect([...origins]).toEqual([baseURL]);
});
