import { test } from '@playwright/test';

import {
  GALLERY_STATES,
  PICKER_PREVIEWS,
} from '../../dev/widget-gallery/states';

test.use({ viewport: { width: 1620, height: 1200 } });

test('widget gallery', async ({ page }) => {
  await page.goto('/widgets', { waitUntil: 'networkidle' });

  for (const { id } of GALLERY_STATES) {
    await page
      .locator(`[id="${id}"]`)
      .screenshot({ path: `screenshots/widgets/${id}.png` });
  }
});

test('widget picker previews', async ({ page }) => {
  await page.goto('/widgets', { waitUntil: 'networkidle' });
  await page.addStyleTag({
    content: 'html, #widget-gallery section { background: none !important }',
  });

  for (const { widgetName } of PICKER_PREVIEWS) {
    await page
      .locator('#picker-previews')
      .getByTitle(widgetName)
      .screenshot({
        path: `screenshots/widget-previews/${widgetName}.png`,
        omitBackground: true,
      });
  }
});
