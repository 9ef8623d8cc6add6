import { createFixFixture } from '@test/fakes/sample-locations';
import { createSnapshotFixture } from '@test/fakes/sample-snapshots';
import { GREENWICH, NEW_YORK } from '@test/observers';
import * as fc from 'fast-check';

import { computeMoonState } from '@/astronomy';
import { HOUR_MS, MINUTE_MS } from '@/helpers/time';

import { buildWidgetEntry, buildWidgetTimeline } from './timeline';

const time = '2027-01-17T17:40:00Z';
const nowMs = Date.parse(time);

const createAgedSnapshot = (ageHours) =>
  createSnapshotFixture({
    time: new Date(nowMs - ageHours * HOUR_MS).toISOString(),
  });

const getFirstContent = (...parameters) =>
  buildWidgetTimeline(...parameters).entries[0].content;

describe('buildWidgetTimeline', () => {
  it('has an entry every 15 minutes for 6 hours', () => {
    const { entries } = buildWidgetTimeline(createAgedSnapshot(0), nowMs);

    expect(entries.map(({ timeMs }) => (timeMs - nowMs) / MINUTE_MS)).toEqual(
      Array.from({ length: 25 }, (_, index) => index * 15),
    );
  });

  it.each([7, 25, 72])(
    'shows current values from a snapshot %d h old',
    (ageHours) => {
      const { moon, sun } = getFirstContent(
        createAgedSnapshot(ageHours),
        nowMs,
      );

      expect(moon.positionText).toBe('55° up · 136° SE');
      expect(sun.dayLengthText).toBe('8 h 26 m');
    },
  );

  it.each([
    [7, undefined],
    [25, 'Updated 1 day ago'],
    [72, 'Updated 3 days ago'],
  ])('shows the age of a snapshot %d h old as %s', (ageHours, ageText) => {
    const { caption } = getFirstContent(createAgedSnapshot(ageHours), nowMs);

    expect(caption.ageText).toBe(ageText);
  });

  it('shows the age from the first entry that is past 24 h', () => {
    const { entries } = buildWidgetTimeline(createAgedSnapshot(23), nowMs);

    expect(entries.findIndex(({ content }) => content.caption.ageText)).toBe(5);
  });

  it('includes the age in the inline texts', () => {
    const { moon, sun } = getFirstContent(createAgedSnapshot(72), nowMs);

    expect(moon.inlineText).toBe('70% · 55° up · data 3d old');
    expect(sun.inlineText).toBe('Sunrise 07:56 +1 · data 3d old');
  });

  it('includes the age in the accessibility label', () => {
    const { moon } = getFirstContent(createAgedSnapshot(72), nowMs);

    expect(moon.accessibilityLabel).toMatch(/Updated 3 days ago$/);
  });

  it('shows current values and no age after the clock moves backwards', () => {
    expect(getFirstContent(createAgedSnapshot(-72), nowMs)).toEqual(
      getFirstContent(createAgedSnapshot(0), nowMs),
    );
  });

  it('shows the same illumination as the app', () => {
    const time = '2019-12-24T19:55:00Z';
    const { illuminationPct } = computeMoonState(Date.parse(time), GREENWICH);

    const { moon } = getFirstContent(
      createSnapshotFixture({ time }),
      Date.parse(time),
    );

    expect(Math.round(illuminationPct)).toBe(2);
    expect(moon.illuminationText).toBe('2%');
  });

  it('changes the times when the fix moves from London to Edinburgh', () => {
    const fix = createFixFixture({ latitude: 55.95, longitude: -3.19 }, time);

    const { sun } = getFirstContent(createAgedSnapshot(7), nowMs, {
      timezone: 'Europe/London',
      fix,
    });

    expect(sun.arrowValues.map(({ text }) => text)).toEqual(['08:32', '16:14']);
  });

  it('uses the time zone that the device has travelled to', () => {
    const time = '2024-12-28T17:00:00Z';

    const { sun } = getFirstContent(
      createSnapshotFixture({ time: '2024-12-27T09:00:00Z' }),
      Date.parse(time),
      { timezone: NEW_YORK.timezone, fix: createFixFixture(NEW_YORK, time) },
    );

    expect(sun.title.text).toBe('Sunset 16:36');
  });

  it('shows a prompt and no times without a location', () => {
    expect(buildWidgetTimeline('missing', nowMs).entries[0]).toEqual({
      timeMs: nowMs,
      notice: expect.objectContaining({
        message: 'Open Moonvane to set a place',
      }),
    });
  });

  it('accepts a saved location at 0, 0', () => {
    const observer = { latitude: 0, longitude: 0, timezone: 'UTC' };
    const snapshot = createSnapshotFixture({ time, name: 'Buoy', observer });

    expect(getFirstContent(snapshot, nowMs).sun.dayLengthText).toBe(
      '12 h 08 m',
    );
  });

  describe('at any location and time', () => {
    const snapshots = fc
      .record({
        time: fc
          .integer({ min: Date.UTC(2024, 0), max: Date.UTC(2040, 0) })
          .map((timeMs) => new Date(timeMs).toISOString()),
        observer: fc.record({
          latitude: fc.integer({ min: -90, max: 90 }),
          longitude: fc.integer({ min: -180, max: 180 }),
          timezone: fc.constantFrom('UTC', 'Pacific/Fiji', 'America/Santiago'),
        }),
        clock24h: fc.boolean(),
      })
      .map(createSnapshotFixture);

    const assertForTimelines = (assertTimeline) =>
      fc.assert(
        fc.property(snapshots, (snapshot) => {
          const startMs = Date.parse(snapshot.generatedAt);
          assertTimeline(buildWidgetTimeline(snapshot, startMs), snapshot);
        }),
        { numRuns: 60, seed: 1 },
      );

    it('ends with the entry that a refresh at that time builds', () => {
      assertForTimelines(({ entries }, snapshot) => {
        const last = entries.at(-1);
        expect(last).toEqual(buildWidgetEntry(snapshot, last.timeMs));
      });
    });

    it('has no value that Swift cannot decode or a user cannot read', () => {
      assertForTimelines((timeline) => {
        expect(JSON.stringify(timeline)).not.toMatch(/null|NaN|undefined/);
      });
    });
  });
});
