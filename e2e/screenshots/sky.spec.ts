import { openScenario } from '../support/scenarios';
import { captureState } from '../support/screenshots';

const scrollToCenter = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

for (const id of [
  'moon',
  'moon-southern-hemisphere',
  'moon-none-today',
  'moon-two-moonsets',
  'moon-down-for-days',
  'moon-12-hour-clock',
]) {
  captureState(`${id}-chart`, async (page) => {
    await openScenario(page, id);
    await scrollToCenter(page.getByRole('slider'));
  });
}

captureState('moon-details', async (page) => {
  await openScenario(page, 'moon');
  await scrollToCenter(page.getByText('Ecliptic latitude'));
});

for (const id of ['sun-night', 'sun-polar-day', 'sun-12-hour-clock']) {
  captureState(`${id}-table`, async (page) => {
    await openScenario(page, id);
    await scrollToCenter(page.getByText('Day length'));
  });
}

captureState('moon-preview', async (page) => {
  await openScenario(page, 'moon');
  await page.getByRole('button', { name: 'Next day' }).click();
});

captureState('sun-preview-other-year', async (page) => {
  await openScenario(page, 'sun-12-hour-clock');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await page.getByLabel('Choose date').fill('2088-05-26');
  await page.getByRole('button', { name: 'Done' }).click();
});
