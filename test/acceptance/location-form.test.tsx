import { HOME, LOFOTEN_CAMP } from '@test/fakes/sample-locations';
import {
  fillForm,
  getSelectedSegment,
  goBack,
  pressOption,
  selectSegment,
} from '@test/support/locations';
import { advanceTime, pressButton, renderApp } from '@test/support/render-app';
import { readStoredLocations } from '@test/support/storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

const VALID_FIELDS = { Name: 'Camp', Latitude: '54.19', Longitude: '-2.09' };

const renderForm = async (fields = {}, options = {}) => {
  const app = await renderApp('/locations', options);
  await pressButton('Add');
  await fillForm(fields);
  return app;
};

const typeLatitude = async (text) => {
  for (const character of text) {
    const { value } = screen.getByLabelText('Latitude').props;
    await fillForm({ Latitude: value + character });
  }
};

const saveForm = async (services) => {
  await pressButton('Save');
  return readStoredLocations(services).at(-1);
};

describe('the location form', () => {
  it('acceptance check 2: Empty Locations.', async () => {
    const { services } = await renderForm({ Name: 'Camp', Latitude: '95' });

    await pressButton('Save');

    expect(
      screen.getByText('Latitude must be between −90 and 90.'),
    ).toBeOnTheScreen();
    expect(readStoredLocations(services)).toEqual([]);
  });

  it('clears an error once its field is fixed', async () => {
    await renderForm({ ...VALID_FIELDS, Latitude: '95' });
    await pressButton('Save');

    await fillForm({ Latitude: '59' });

    expect(screen.queryByText(/must be between/)).toBeNull();
  });

  it('rejects the name of another location', async () => {
    await renderForm(
      { ...VALID_FIELDS, Name: ' HOME' },
      { stored: { savedLocations: [HOME] } },
    );

    await pressButton('Save');

    expect(screen.getByText(/already have a place/)).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { services, getPathname } = await renderForm(VALID_FIELDS);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(readStoredLocations(services)).toHaveLength(1);
    expect(getPathname()).toBe('/locations');
  });

  it('changes only the name and updatedAt when a location is renamed', async () => {
    const location = {
      ...LOFOTEN_CAMP,
      latitude: -29.942666666666668,
      longitude: 1.5e-7,
    };
    const { services } = await renderApp(`/location-form?id=${location.id}`, {
      stored: { savedLocations: [location] },
    });

    await fillForm({ Name: 'LOFOTEN CAMP' });

    expect(await saveForm(services)).toEqual({
      ...location,
      name: 'LOFOTEN CAMP',
      updatedAt: expect.stringMatching(/^2027-01-17T17:40/),
    });
  });

  it('leads to the list from a link to a deleted location', async () => {
    const { getPathname } = await renderApp('/location-form?id=deleted');

    await pressButton('See your places');

    expect(getPathname()).toBe('/locations');
  });
});

describe('the coordinate fields', () => {
  it.each([
    ['-33.87', -33.87],
    ['−33.87', -33.87],
    ['33.87 S', -33.87],
    ['s33.87', -33.87],
    ['48,2', 48.2],
    [`29°56'33.6"S`, -29.94267],
    ['29°56’33.6”S', -29.94267],
    ['29°56′33.6″S', -29.94267],
    ['29 56.56 S', -29.94267],
    ['0', 0],
  ])('save the latitude %s as %d', async (Latitude, expected) => {
    const { services } = await renderForm({ ...VALID_FIELDS, Latitude });

    expect((await saveForm(services)).latitude).toBeCloseTo(expected, 5);
  });

  it.each(['.', '-', '', '12abc', '1e1', "12°75'", '-12 N', '12 E'])(
    'show an accepted form for the latitude "%s"',
    async (Latitude) => {
      const { services } = await renderForm({ ...VALID_FIELDS, Latitude });

      expect(await saveForm(services)).toBeUndefined();
      expect(screen.getByText(/latitude like 51\.48/)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Latitude', '51.48, -0.12', '51.48 N', '0.12 W'],
    ['Longitude', `29°56'33.6"S 28°28'09.6"E`, '29.9426667 S', '28.4693333 E'],
  ])('both fill when %s receives %s', async (label, text, ...expected) => {
    await renderForm({ [label]: text });

    const values = ['Latitude', 'Longitude'].map(
      (name) =>
        `${screen.getByLabelText(name).props.value} ${getSelectedSegment(`${name} hemisphere`)}`,
    );
    expect(values).toEqual(expected);
  });

  it('wait for the end of a pair that is typed key by key', async () => {
    const { services } = await renderForm({ Name: 'Camp' });

    await typeLatitude('51.48, -0.12');

    expect(await saveForm(services)).toMatchObject({
      latitude: 51.48,
      longitude: -0.12,
    });
  });

  it('show no error for a typed pair after a failed save', async () => {
    await renderForm();
    await pressButton('Save');

    await typeLatitude('51.48, -0.12');

    expect(screen.queryByText(/latitude like/)).toBeNull();
  });

  it('do not take two keystrokes before one render for a paste', async () => {
    await renderForm({ Latitude: '51.48, ' });
    const { onChangeText } = screen.getByLabelText('Latitude').props;

    await act(async () => {
      onChangeText('51.48, -');
      onChangeText('51.48, -0');
    });

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.48, -0');
  });

  it.each([
    ['51.48, 0.12', 'Longitude', 'W', [51.48, -0.12]],
    ['33.87, 151.21', 'Latitude', 'S', [-33.87, 151.21]],
    ['12S 77W', 'Latitude', 'N', [12, -77]],
  ])(
    'keep the typed pair %s when %s is then set to %s',
    async (text, label, segment, [latitude, longitude]) => {
      const { services } = await renderForm({ Name: 'Camp' });
      await typeLatitude(text);

      await selectSegment(`${label} hemisphere`, segment);

      expect(await saveForm(services)).toMatchObject({ latitude, longitude });
    },
  );

  it('move the hemisphere control to that of a typed pair', async () => {
    await renderForm();
    await selectSegment('Latitude hemisphere', 'S');

    await typeLatitude('51.48, 0.12');

    expect(getSelectedSegment('Latitude hemisphere')).toBe('N');
  });

  it('move the hemisphere control to a typed sign', async () => {
    await renderForm({ Latitude: '-3' });

    expect(getSelectedSegment('Latitude hemisphere')).toBe('S');
  });

  it('need no minus key', async () => {
    const { services } = await renderForm(VALID_FIELDS);

    await selectSegment('Latitude hemisphere', 'S');

    expect((await saveForm(services)).latitude).toBe(-54.19);
  });
});

describe('the time zone field', () => {
  it('defaults to the device time zone', async () => {
    const { services } = await renderForm(VALID_FIELDS, {
      device: { timezone: 'Asia/Tokyo' },
    });

    expect((await saveForm(services)).timezone).toBe('Asia/Tokyo');
  });

  it('saves a zone that is found by search', async () => {
    const { services } = await renderForm(VALID_FIELDS);
    await pressButton('Time zone: London');
    await fillForm({ 'Search time zones': 'utc' });

    await pressOption(/^UTC,/);

    expect((await saveForm(services)).timezone).toBe('UTC');
  });

  it('offers the zone of the coordinates in one tap', async () => {
    const { services } = await renderForm({
      Name: 'Camp',
      Latitude: '68.09, 13.23',
    });

    await pressButton('Use Oslo time');

    expect((await saveForm(services)).timezone).toBe('Europe/Oslo');
  });

  it('offers the zone of a pair that is still in one field', async () => {
    await renderForm();

    await typeLatitude('68.09, 13.23');

    expect(screen.getByRole('button', { name: 'Use Oslo time' })).toBeVisible();
  });

  it('offers no zone that has the same offsets', async () => {
    await renderForm({ Latitude: '53.35, -6.26' });

    expect(screen.queryByRole('button', { name: /^Use .* time$/ })).toBeNull();
  });

  it('closes only its list on back', async () => {
    const { getPathname } = await renderForm();
    await pressButton('Time zone: London');

    await goBack();

    expect(screen.queryByLabelText('Search time zones')).toBeNull();
    expect(getPathname()).toBe('/location-form');
  });
});
