import * as time from './time';
import {
  createTimezoneOptions,
  estimateTimezone,
  findSupportedTimezone,
  findTimezoneOption,
  haveSameOffsets,
  searchTimezones,
} from './timezones';

const options = createTimezoneOptions();

afterEach(() => jest.restoreAllMocks());

describe('searchTimezones', () => {
  it.each([
    ['utc', 'UTC'],
    ['new york', 'America/New_York'],
    ['America/New_York', 'America/New_York'],
    [' OSLO ', 'Europe/Oslo'],
    ['norway', 'Europe/Oslo'],
    ['mumbai', 'Asia/Kolkata'],
    ['kiev', 'Europe/Kyiv'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['koln', 'Europe/Berlin'],
    ['+5:45', 'Asia/Kathmandu'],
    ['gmt−3:30', 'America/St_Johns'],
  ])('ranks first for "%s" the zone %s', (query, expected) => {
    expect(searchTimezones(options, query)[0].timezone).toBe(expected);
  });

  it('returns nothing when no zone matches', () => {
    expect(searchTimezones(options, 'atlantis')).toEqual([]);
  });
});

describe('findTimezoneOption', () => {
  it('finds a zone by its former name', () => {
    expect(findTimezoneOption(options, 'Asia/Calcutta').title).toBe('Kolkata');
  });
});

describe('findSupportedTimezone', () => {
  it('returns an alias when the device lacks the name', () => {
    jest
      .spyOn(time, 'isValidTimezone')
      .mockImplementation((timezone) => timezone !== 'Europe/Kyiv');

    expect(findSupportedTimezone('Europe/Kyiv')).toBe('Europe/Kiev');
  });

  it('returns null for an unknown name', () => {
    expect(findSupportedTimezone('Mars/Olympus')).toBeNull();
  });
});

describe('estimateTimezone', () => {
  it.each([
    [68.09, 13.23, 'Europe/Oslo'],
    [30, -45, 'Etc/GMT+3'],
    [-90, 180, 'Antarctica/McMurdo'],
  ])('locates %d, %d in %s', (latitude, longitude, expected) => {
    expect(estimateTimezone({ latitude, longitude })).toBe(expected);
  });
});

describe('haveSameOffsets', () => {
  const startMs = Date.parse('2027-01-17T12:00:00Z');

  it('is true for zones with the same rules', () => {
    expect(haveSameOffsets('Europe/Oslo', 'Europe/Rome', startMs)).toBe(true);
  });

  it('is false for zones that differ only in summer', () => {
    expect(haveSameOffsets('Europe/London', 'UTC', startMs)).toBe(false);
  });
});
