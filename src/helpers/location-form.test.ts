import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  changeCoordinateText,
  changeHemisphere,
  createLocationFormSchema,
  readCoordinates,
  toCoordinateInput,
} from './location-form';

const validateForm = (changes, otherNames = []) =>
  v.safeParse(createLocationFormSchema(otherNames), {
    name: 'Camp',
    latitude: toCoordinateInput(0),
    longitude: toCoordinateInput(0),
    timezone: 'UTC',
    ...changes,
  });

describe('createLocationFormSchema', () => {
  it('cleans the name', () => {
    const name = ' \u200eBase \u00a0camp\n';

    expect(validateForm({ name }).output.name).toBe('Base camp');
  });

  it.each(['', '  ', '\u200b', '\u200d'])(
    'rejects the blank name %j',
    (name) => {
      expect(validateForm({ name }).issues[0].message).toMatch(/Enter a name/);
    },
  );

  it.each(['a', '🌙', 'e\u0301'])('accepts 40 times %s', (character) => {
    expect(validateForm({ name: character.repeat(40) }).success).toBe(true);
  });

  it('rejects a name of 41 characters', () => {
    expect(validateForm({ name: 'a'.repeat(41) }).issues[0].message).toMatch(
      /40 characters/,
    );
  });

  it.each([
    ['home', 'HOME'],
    ['Caf\u00e9', 'CAFE\u0301'],
    ['Straße', 'STRASSE'],
    ['Home', 'Ｈｏｍｅ'],
  ])('treats %s and %s as the same name', (otherName, name) => {
    expect(validateForm({ name }, [otherName]).issues[0].message).toMatch(
      /already have/,
    );
  });

  it('treats names that differ in a diacritic as distinct', () => {
    expect(validateForm({ name: 'Ås' }, ['As']).success).toBe(true);
  });

  it.each([
    ['latitude', -90],
    ['longitude', 180],
  ])('accepts the %s %d', (axis, valueDeg) => {
    const { output } = validateForm({ [axis]: toCoordinateInput(valueDeg) });

    expect(output[axis]).toBe(valueDeg);
  });

  it.each([
    ['latitude', 90.0001],
    ['longitude', -180.0001],
  ])('rejects the %s %d', (axis, valueDeg) => {
    const { issues } = validateForm({ [axis]: toCoordinateInput(valueDeg) });

    expect(issues[0].message).toMatch(/must be between/);
  });
});

describe('toCoordinateInput', () => {
  it('round-trips every double exactly', () => {
    fc.assert(
      fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (valueDeg) => {
        fc.pre(valueDeg !== 0);
        const input = toCoordinateInput(valueDeg);
        expect(readCoordinates({ latitude: input, longitude: input })).toEqual({
          latitude: valueDeg,
          longitude: valueDeg,
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('changeCoordinateText', () => {
  it('keeps the hemisphere while the text has no sign', () => {
    const previous = { text: '3', isNegative: true };

    expect(changeCoordinateText(previous, '33', 'latitude').isNegative).toBe(
      true,
    );
  });

  it('returns to the positive hemisphere when the minus is deleted', () => {
    const previous = { text: '-33', isNegative: true };

    expect(changeCoordinateText(previous, '33', 'latitude').isNegative).toBe(
      false,
    );
  });
});

describe('changeHemisphere', () => {
  it.each(['-33.87', '33.87 s'])('removes the sign from %s', (text) => {
    expect(
      changeHemisphere({ text, isNegative: true }, false, 'latitude'),
    ).toEqual({ text: '33.87', isNegative: false });
  });
});
