import { coordinatesArbitrary } from '@test/arbitraries';
import * as fc from 'fast-check';

import {
  AXES,
  formatCoordinates,
  parseCoordinate,
  parseCoordinatePair,
  readStatedSign,
} from './coordinates';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const MAGNITUDE_FORMATS = [
  (valueDeg) => valueDeg.toFixed(4),
  (valueDeg) => `${valueDeg.toFixed(4).replace('.', ',')}°`,
  (valueDeg) => `${Math.floor(valueDeg)}° ${((valueDeg % 1) * 60).toFixed(3)}′`,
  ...[`°'"`, '°′″', 'º’”'].map(([degree, minute, second]) => (valueDeg) => {
    const centiseconds = Math.round(valueDeg * 360_000);
    const minutes = Math.floor(centiseconds / 6000);
    return `${Math.floor(minutes / 60)}${degree}${minutes % 60}${minute}${(centiseconds % 6000) / 100}${second}`;
  }),
];

const SIGN_FORMATS = [
  (text, isNegative) => (isNegative ? `-${text}` : text),
  (text, isNegative) => `${isNegative ? '−' : '+'}${text}`,
  (text, _isNegative, letter) => `${text} ${letter}`,
  (text, _isNegative, letter) => `${letter.toLowerCase()}${text}`,
];

const formatterArbitrary = fc
  .tuple(
    fc.constantFrom(...MAGNITUDE_FORMATS),
    fc.constantFrom(...SIGN_FORMATS),
  )
  .map(([formatMagnitude, addSign]) => (valueDeg, axis) => {
    const letter = AXES[axis][valueDeg < 0 ? 'negative' : 'positive'];
    return addSign(formatMagnitude(Math.abs(valueDeg)), valueDeg < 0, letter);
  });

describe('parseCoordinate', () => {
  it.each([
    '-33.87',
    '−33.87',
    '–33.87',
    '—33.87',
    '‑33.87',
    '- 33.87',
    '33.87 S',
    's33.87',
    '33.87° south',
    'S 33,87°',
  ])('reads the sign of %s', (text) => {
    expect(parseCoordinate(text, 'latitude')).toBe(-33.87);
  });

  it.each([
    ['a decimal comma', '48,2'],
    ['a plus sign', '+48.2'],
    ['surrounding whitespace', '\t48.2 \n'],
    ['a non-breaking space', '48.2\u00a0N'],
    ['a narrow non-breaking space', '48.2\u202f°'],
    ['direction marks', '\u200e\u202a48.2\u202c\u200f'],
    ['a byte order mark', '\ufeff48.2'],
    ['a trailing comma', '48.2,'],
    ['full-width characters', '４８．２Ｎ'],
    ['Arabic digits', '٤٨٫٢'],
    ['Persian digits', '۴۸٫۲'],
    ['Devanagari digits', '४८.२'],
    ['Thai digits', '๔๘.๒'],
  ])('accepts %s', (_description, text) => {
    expect(parseCoordinate(text, 'latitude')).toBe(48.2);
  });

  it.each([
    `29°56'33.6"S`,
    '29°56’33.6”S',
    '29°56′33.6″S',
    `29º 56' 33,6'' S`,
    '29˚56´33.6´´s',
    `29 deg 56' 33.6" S`,
    '-29:56:33.6',
    '-29 56 33.6',
    '29 56.56 S',
    '-29°56.56',
  ])('reads the degrees, minutes and seconds of %s', (text) => {
    expect(parseCoordinate(text, 'latitude')).toBeCloseTo(-29.94267, 5);
  });

  it('applies the sign to the minutes when the degrees are zero', () => {
    expect(parseCoordinate("-0°30'", 'longitude')).toBe(-0.5);
  });

  it('never returns negative zero', () => {
    expect(parseCoordinate('0 W', 'longitude')).toBe(0);
  });

  it('leaves the range to the caller', () => {
    expect(parseCoordinate('95', 'latitude')).toBe(95);
  });

  it.each([
    '',
    '.',
    '-',
    'N',
    '12abc',
    '1e1',
    '0x10',
    'Infinity',
    '5²',
    '1.2.3',
    "12°75'",
    `12°30'60"`,
    "12.5°30'",
    '12 E',
    'N 12 N',
    '--12',
  ])('returns null for the invalid latitude "%s"', (text) => {
    expect(parseCoordinate(text, 'latitude')).toBeNull();
  });

  it.each([
    '-12 N',
    '-12 S',
    '+12 S',
    '29 56',
    '48, 2',
    '(12)',
    '12-',
    '12°30"',
  ])('returns null for the ambiguous latitude "%s"', (text) => {
    expect(parseCoordinate(text, 'latitude')).toBeNull();
  });

  it('round-trips every notation', () => {
    fc.assert(
      fc.property(
        coordinatesArbitrary,
        formatterArbitrary,
        fc.constantFrom('latitude', 'longitude'),
        (coordinates, format, axis) => {
          const text = format(coordinates[axis], axis);
          expect(parseCoordinate(text, axis)).toBeCloseTo(coordinates[axis], 6);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '51.48, -0.12',
    '51.48,-0.12',
    '51.48 -0.12',
    '51.48\t−0.12',
    '(51.48, -0.12)',
    '51,48; -0,12',
    '51,48, -0,12',
    '51.48N0.12W',
    'N51.48W0.12',
    'N 51.48 W 0.12',
    '0.12° W, 51.48° N',
    '51°28′48″N / 0°7′12″W',
    '51 28.8 N 0 7.2 W',
  ])('reads %s', (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      latitude: 51.48,
      longitude: -0.12,
    });
  });

  it.each(['48,2', '29 56.56', '29 56.56 S', '29 56 33.6', "12°75'", '51.48'])(
    'returns null for %s, which may be one coordinate',
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it.each(['48,2,16', '51 N, 12 S', '1.5, 2.5, 3.5', '51.48 N, 0.12'])(
    'returns null for %s, which has no single reading',
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it('round-trips every notation', () => {
    fc.assert(
      fc.property(
        coordinatesArbitrary,
        formatterArbitrary,
        fc.constantFrom(', ', '; ', ' '),
        ({ latitude, longitude }, format, separator) => {
          const text = `${format(latitude, 'latitude')}${separator}${format(longitude, 'longitude')}`;
          expect(parseCoordinatePair(text)).toEqual({
            latitude: expect.closeTo(latitude, 6),
            longitude: expect.closeTo(longitude, 6),
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('readStatedSign', () => {
  it.each([
    ['−', 'negative'],
    ['12 w', 'negative'],
    ['12 east', 'positive'],
    ['12', null],
    ['12 de', null],
    ['12 S', null],
  ])('reads the longitude "%s" as %s', (text, expected) => {
    expect(readStatedSign(text, 'longitude')).toBe(expected);
  });
});

describe('formatCoordinates', () => {
  it('names the hemispheres', () => {
    expect(formatCoordinates({ latitude: -33.734, longitude: -70.6 })).toBe(
      '33.73°\u00a0S, 70.60°\u00a0W',
    );
  });

  it('puts a value that rounds to zero in the positive hemisphere', () => {
    expect(formatCoordinates({ latitude: 0, longitude: -0.001 })).toBe(
      '0.00°\u00a0N, 0.00°\u00a0E',
    );
  });
});
