import { expect } from '@playwright/test';

import { SCENARIOS } from '../../dev/scenarios';
import { getScenarioUrl } from '../../dev/scenarios/types';

export const getVisibleText = (page, text) =>
  page.locator('#phone').getByText(text).filter({ visible: true }).first();

/** Opens the scenario with this id and waits until its expected text is visible. */
export const openScenario = async (page, id) => {
  const scenario = SCENARIOS.find((candidate) => candidate.id === id);
  await page.goto(getScenarioUrl(scenario));
  await expect(getVisibleText(page, scenario.expectedText)).toBeVisible();
};
