import { expect } from '@playwright/test';

import { getVisibleText, openScenario } from '../support/scenarios';
import { captureState } from '../support/screenshots';

captureState('first-launch-widgets', async (page) => {
  await openScenario(page, 'first-launch');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(getVisibleText(page, 'Widgets that travel')).toBeVisible();
});

captureState('render-error', async (page) => {
  await openScenario(page, 'finder');
  await page.evaluate(() => {
    Math.asin = () => {
      throw new Error('Math.asin failed.');
    };
  });
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
});
