import { expect, test } from '@playwright/test';

import { SCENARIOS } from '../dev/scenarios';
import { openScenario } from './support/scenarios';

for (const { id } of SCENARIOS) {
  test(`scenario ${id} renders without an error`, async ({ page }) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await openScenario(page, id);

    expect(errors).toEqual([]);
  });
}
