import {
  fillForm,
  getButton,
  openPicker,
  swipeRow,
} from '../support/locations';
import { getVisibleText, openScenario } from '../support/scenarios';
import { captureState } from '../support/screenshots';

const captureAfter = (name, scenarioId, interact) =>
  captureState(name, async (page) => {
    await openScenario(page, scenarioId);
    await interact(page);
  });

/** Restarts the app with this value under the key of the saved locations. */
const restartWithLocationsJson = async (page, json) => {
  await page.evaluate(
    (value) => sessionStorage.setItem('moonvane.locations', value),
    json,
  );
  await page.reload();
};

captureAfter('locations-swiped', 'locations', (page) =>
  swipeRow(page, 'Lofoten camp'),
);

captureAfter('locations-undo', 'locations', async (page) => {
  await swipeRow(page, 'Home');
  await getButton(page, 'Delete Home').click();
});

captureAfter('locations-first-added', 'locations-denied', async (page) => {
  await getButton(page, 'Add').click();
  await fillForm(page, { Name: 'Camp', Latitude: '54.19, -2.09' });
  await getButton(page, 'Save').click();
});

captureAfter('locations-write-failed', 'locations', async (page) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated write failure.');
    };
  });
  await swipeRow(page, 'Lofoten camp');
  await getButton(page, 'Delete Lofoten camp').click();
});

captureAfter('locations-damaged', 'locations', async (page) => {
  await restartWithLocationsJson(page, '{"state":');
  await getVisibleText(page, 'damaged').waitFor();
});

captureAfter('form-errors', 'form', async (page) => {
  await fillForm(page, { Latitude: '95', Longitude: '12abc' });
  await getButton(page, 'Save').click();
});

captureAfter('form-suggestion', 'form', (page) =>
  fillForm(page, { Name: 'Sani Pass', Latitude: '29°35′S 29°17′E' }),
);

captureAfter('form-position-waiting', 'form-no-fix', (page) =>
  getButton(page, 'Use current position').click(),
);

captureAfter('form-position-denied', 'form-denied', async (page) => {
  await getButton(page, 'Use current position').click();
  await getButton(page, 'Turn on location').scrollIntoViewIfNeeded();
});

captureAfter('form-position-timed-out', 'form-no-fix', async (page) => {
  await getButton(page, 'Use current position').click();
  await getVisibleText(page, 'Try again under open sky').waitFor();
});

captureAfter('form-discard', 'form', async (page) => {
  await fillForm(page, { Name: 'Camp' });
  await getButton(page, 'Cancel').click();
});

captureAfter('form-timezones', 'form', (page) =>
  getButton(page, 'Time zone: London').click(),
);

captureAfter('form-timezones-search', 'form', async (page) => {
  await getButton(page, 'Time zone: London').click();
  await page.getByLabel('Search time zones').fill('australia');
});

for (const [name, scenarioId] of [
  ['picker', 'locations'],
  ['picker-denied', 'locations-denied'],
  ['picker-long-name', 'locations-stale-fix'],
  ['picker-full', 'locations-full'],
]) {
  captureState(name, (page) => openPicker(page, scenarioId));
}

captureState('picker-no-match', async (page) => {
  await openPicker(page, 'locations-full');
  await page.getByLabel('Search places').fill('Atlantis');
});

captureAfter('settings-default-place', 'settings', (page) =>
  getButton(page, 'Default place: Home').click(),
);
