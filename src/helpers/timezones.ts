import lookUpTimezone from '@photostructure/tz-lookup';
import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';

import type { Coordinates } from '@/types/geography';

import { formatTimezoneName, formatUtcOffset } from './format-timezone';
import { filterByQuery, foldForSearch } from './normalize-text';
import { DAY_MS, isValidTimezone, toLocalDateTime } from './time';

/** A year of fortnightly samples, which finds differences in daylight saving rules. */
const OFFSET_SAMPLE_COUNT = 26;
const OFFSET_SAMPLE_INTERVAL_MS = 14 * DAY_MS;

export interface TimezoneOption {
  timezone: string;
  /** The IANA names that have the same rules today, former spellings included. */
  aliases: string[];
  title: string;
  description: string;
  /** The offset of standard time. The current offset would need an Intl.DateTimeFormat per row. */
  offsetLabel: string;
  searchTitle: string;
  searchText: string;
}

const UTC_OPTION: TimezoneOption = {
  timezone: 'UTC',
  aliases: ['UTC', 'Etc/UTC', 'Etc/GMT', 'GMT'],
  title: 'UTC',
  description: 'Coordinated Universal Time',
  offsetLabel: '',
  searchTitle: 'UTC',
  searchText: 'UTC+0 GMT+0 COORDINATED UNIVERSAL TIME ZULU',
};

const createOption = (zone: RawTimeZone): TimezoneOption => {
  const title = formatTimezoneName(zone.name);
  const searchTitle = foldForSearch(title);
  // A bare "UTC" beside London would suggest that it has no summer time.
  const offsetLabel =
    zone.rawOffsetInMinutes === 0
      ? 'UTC+0'
      : formatUtcOffset(zone.rawOffsetInMinutes);
  const otherCities = zone.mainCities.filter(
    (city) => city && !foldForSearch(city).startsWith(searchTitle),
  );
  return {
    timezone: zone.name,
    aliases: zone.group,
    title,
    description: [zone.countryName, otherCities.join(', ')]
      .filter(Boolean)
      .join(' · '),
    offsetLabel,
    searchTitle,
    searchText: foldForSearch(
      [
        zone.name,
        ...zone.group,
        ...zone.mainCities,
        zone.countryName,
        zone.alternativeName,
        zone.abbreviation,
        zone.dstAbbreviation,
        offsetLabel,
        offsetLabel.replace('UTC', 'GMT'),
      ].join(' '),
    ),
  };
};

/** Returns UTC, then every zone in alphabetical order. */
export const createTimezoneOptions = (): TimezoneOption[] => [
  UTC_OPTION,
  ...rawTimeZones
    .map(createOption)
    .sort((first, second) => (first.searchTitle < second.searchTitle ? -1 : 1)),
];

export const findTimezoneOption = (
  options: TimezoneOption[],
  timezone: string,
): TimezoneOption | undefined =>
  options.find((option) => option.timezone === timezone) ??
  options.find(({ aliases }) => aliases.includes(timezone));

/** Ranks matches by title first, then matches at the start of a word, then the rest. */
export const searchTimezones = (
  options: TimezoneOption[],
  query: string,
): TimezoneOption[] => {
  const foldedQuery = foldForSearch(query);
  const getRank = ({ searchTitle, searchText }: TimezoneOption): number => {
    if (searchTitle.startsWith(foldedQuery)) return 0;
    return searchText.includes(` ${foldedQuery}`) ? 1 : 2;
  };
  const matches = filterByQuery(options, query);
  return [0, 1, 2].flatMap((rank) =>
    matches.filter((option) => getRank(option) === rank),
  );
};

/** Returns timezone, or an alias when the device lacks that name (Europe/Kyiv on old Android), or null. */
export const findSupportedTimezone = (timezone: string): string | null => {
  if (isValidTimezone(timezone)) return timezone;
  const zone = rawTimeZones.find(({ group }) => group.includes(timezone));
  return zone?.group.find(isValidTimezone) ?? null;
};

/** The lookup table is coarse near borders, so the result is only a suggestion. */
export const estimateTimezone = ({
  latitude,
  longitude,
}: Coordinates): string | null =>
  findSupportedTimezone(lookUpTimezone(latitude, longitude));

/** True when the clocks of both zones agree throughout the year that starts at startMs. */
export const haveSameOffsets = (
  firstTimezone: string,
  secondTimezone: string,
  startMs: number,
): boolean =>
  firstTimezone === secondTimezone ||
  Array.from(
    { length: OFFSET_SAMPLE_COUNT },
    (_, index) => startMs + index * OFFSET_SAMPLE_INTERVAL_MS,
  ).every(
    (timeMs) =>
      toLocalDateTime(timeMs, firstTimezone).offset ===
      toLocalDateTime(timeMs, secondTimezone).offset,
  );
