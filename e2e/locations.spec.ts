import { expect, test } from '@playwright/test';

import {
  fillForm,
  getButton,
  getLocationRow,
  openPicker,
  swipeRow,
} from './support/locations';
import { getVisibleText, openScenario } from './support/scenarios';

const deleteBySwipe = async (page, name) => {
  await swipeRow(page, name);
  await getButton(page, `Delete ${name}`).click();
};

const getBottom = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

test('a place survives add, edit, star, swipe, Undo and reload', async ({
  page,
}) => {
  await openScenario(page, 'locations-empty');

  await test.step('add', async () => {
    await getButton(page, 'Add').click();
    await fillForm(page, { Name: 'Camp', Latitude: '68.09, 13.23' });
    await getButton(page, 'Use Oslo time').click();
    await getButton(page, 'Save').click();
    await expect(getLocationRow(page, 'Camp')).toContainText('Oslo');
  });

  await test.step('edit', async () => {
    await getLocationRow(page, 'Camp').click();
    await fillForm(page, { Name: 'Base camp' });
    await getButton(page, 'W').click();
    await getButton(page, 'Save').click();
    await expect(getLocationRow(page, 'Base camp')).toContainText('13.23° W');
  });

  await test.step('star', async () => {
    await getButton(page, 'Make Base camp the default').click();
    await expect(getButton(page, 'Base camp is the default')).toBeVisible();
  });

  await test.step('swipe', async () => {
    await deleteBySwipe(page, 'Base camp');
    await expect(getVisibleText(page, 'No saved places yet.')).toBeVisible();
  });

  await test.step('undo and reload', async () => {
    await getButton(page, 'Undo').click();
    await page.reload();
    await expect(getButton(page, 'Base camp is the default')).toBeVisible();
  });
});

test('a double tap on Save does not reach the tab bar', async ({ page }) => {
  await openScenario(page, 'locations');
  await getButton(page, 'Add').click();
  await fillForm(page, { Name: 'Camp', Latitude: '54.19, -2.09' });

  await getButton(page, 'Save').dblclick({ delay: 50 });

  await expect(getLocationRow(page, 'Camp')).toBeVisible();
  await expect(page).toHaveURL(/\/locations/);
});

test('the time zone offer is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScenario(page, 'form');

  await fillForm(page, { Latitude: '68.09, 13.23' });

  await expect(getButton(page, 'Use Oslo time')).toBeInViewport({ ratio: 1 });
});

test('swiping a row closes the row that was open', async ({ page }) => {
  await openScenario(page, 'locations');
  const { x } = await getLocationRow(page, 'Home').boundingBox();
  await swipeRow(page, 'Home');

  await swipeRow(page, 'Lofoten camp');

  await expect
    .poll(async () => (await getLocationRow(page, 'Home').boundingBox()).x)
    .toBeCloseTo(x, 0);
});

test('a recycled row does not stay open', async ({ page }) => {
  await openScenario(page, 'locations-full');
  await deleteBySwipe(page, 'Site 1');

  await page.mouse.wheel(0, 1500);

  const rows = page.getByRole('button', { name: /^Site \d+,/ });
  await expect(getLocationRow(page, 'Site 22')).toBeInViewport();
  await expect
    .poll(() =>
      rows.evaluateAll((elements) =>
        elements.every((element) => element.getBoundingClientRect().x > 0),
      ),
    )
    .toBe(true);
});

test('a long list scrolls to the place that was added', async ({ page }) => {
  await openScenario(page, 'locations-full');
  await deleteBySwipe(page, 'Site 1');
  await getButton(page, 'Add').click();
  await fillForm(page, { Name: 'Camp', Latitude: '54.19, -2.09' });

  await getButton(page, 'Save').click();

  await expect(getLocationRow(page, 'Camp')).toBeInViewport({ ratio: 1 });
});

test('a long list mounts few rows and keeps its offset behind another screen', async ({
  page,
}) => {
  await openScenario(page, 'locations-full');
  await getLocationRow(page, 'Site 1').hover();
  await page.mouse.wheel(0, 1500);
  await getLocationRow(page, 'Site 20').click();

  await getButton(page, 'Cancel').click();

  await expect(getLocationRow(page, 'Site 20')).toBeInViewport();
  expect(await page.getByText(/^Site \d+$/).count()).toBeLessThan(50);
});

test('the toast stays above the Add button', async ({ page }) => {
  await openScenario(page, 'locations');

  await deleteBySwipe(page, 'Home');

  const { y } = await getButton(page, 'Add').boundingBox();
  expect(await getBottom(page.getByTestId('toast'))).toBeLessThan(y);
});

test('the toast stays above the Save button', async ({ page }) => {
  await openScenario(page, 'locations');
  await deleteBySwipe(page, 'Home');

  await getButton(page, 'Add').click();

  const { y } = await getButton(page, 'Save').boundingBox();
  await expect.poll(() => getBottom(page.getByTestId('toast'))).toBeLessThan(y);
});

test('a drag down the header closes the picker', async ({ page }) => {
  await openPicker(page, 'locations');
  const heading = page.getByRole('heading', { name: 'Choose a place' });
  await heading.hover();

  await page.mouse.down();
  await page.mouse.move(150, 800, { steps: 12 });
  await page.mouse.up();

  await expect(heading).toBeHidden();
});
