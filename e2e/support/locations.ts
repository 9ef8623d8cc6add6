import { openScenario } from './scenarios';

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const fillForm = async (page, fields) => {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
};

export const getLocationRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

/** Drags the row of the saved location with this name to the left. */
export const swipeRow = async (page, name) => {
  const row = getLocationRow(page, name);
  await row.scrollIntoViewIfNeeded();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + 12);
  await page.mouse.down();
  await page.mouse.move(x + width - 150, y + 12, { steps: 12 });
  await page.mouse.up();
};

/** Opens the scenario, then the picker from the Finder's location chip. */
export const openPicker = async (page, scenarioId) => {
  await openScenario(page, scenarioId);
  await page.getByRole('tab', { name: 'Finder' }).click();
  await page.getByRole('button', { name: /^Location:/ }).click();
};
