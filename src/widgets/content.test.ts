import { createSnapshotFixture } from '@test/fakes/sample-snapshots';
import { parseLocalTime } from '@test/local-time';
import {
  GREENWICH,
  REYKJAVIK,
  SVALBARD,
  SYDNEY,
  TROMSO,
} from '@test/observers';

import { joinWords } from './event-time';
import { buildWidgetEntry } from './timeline';

const buildContent = (localTime, observer = GREENWICH, clock24h = true) => {
  const timeMs = parseLocalTime(localTime, observer);
  const time = new Date(timeMs).toISOString();
  const options = { time, observer, clock24h, name: 'Home' };
  return buildWidgetEntry(createSnapshotFixture(options), timeMs).content;
};

const formatValues = (values) =>
  values.map(({ label, text, suffix }) => joinWords(label, text, suffix));

describe('createMoonContentBuilder', () => {
  it('shows the coming moonset in the evening, and not that morning’s', () => {
    const { moon } = buildContent('2027-01-17T17:40');

    expect(formatValues(moon.passValues)).toEqual([
      'Moonrise 11:05',
      'Moonset 04:05 +1',
    ]);
  });

  it('marks the moonrise of the previous day after midnight', () => {
    const { moon } = buildContent('2027-01-18T01:00');

    expect(formatValues(moon.shortValues)).toEqual([
      'Rise 11:05 −1',
      'Set 04:05',
    ]);
  });

  it('shows the next pass while the moon is down', () => {
    const { moon } = buildContent('2027-01-17T08:00');

    expect(formatValues(moon.arrowValues)).toEqual(['↑ 11:05', '↓ 04:05 +1']);
  });

  it('says that the moon is below the horizon', () => {
    const { moon } = buildContent('2027-01-17T08:00');

    expect(moon.positionText).toMatch(/^\d+° below · /);
    expect(moon.altitudeText).toMatch(/^↓\d+°$/);
  });

  it('names the date of a moonrise that is days away', () => {
    const { moon } = buildContent('2027-01-05T12:00', TROMSO);

    expect(formatValues(moon.passValues)[0]).toBe('Rise 9 Jan 12:20');
    expect(formatValues(moon.arrowValues)[0]).toBe('↑ 9 Jan');
  });

  it('puts the period of a 12-hour time in the suffix', () => {
    const { moon } = buildContent('2027-01-17T17:40', GREENWICH, false);

    expect(moon.passValues[1]).toMatchObject({ text: '4:05', suffix: 'AM +1' });
  });

  it('chooses a symbol that is lit on the left for a waxing moon in the south', () => {
    const { moon } = buildContent('2027-01-15T21:00', SYDNEY);

    expect(moon.symbolName).toBe('moonphase.last.quarter');
  });

  it('names the displayed compass point for screen readers', () => {
    // The azimuth is 123.6°, and southeast starts at 123.75°.
    const { moon } = buildContent('2027-01-17T17:01');

    expect(moon.positionText).toContain('124° SE');
    expect(moon.accessibilityLabel).toContain('124° southeast');
  });

  it('describes the moon in sentences for screen readers', () => {
    expect(buildContent('2027-01-17T17:40').moon.accessibilityLabel).toBe(
      'Waxing Gibbous, 70% lit. 55° above the horizon, at 136° southeast. Moonrise 11:05. Moonset 04:05 tomorrow. Home',
    );
  });
});

describe('createSunContentBuilder', () => {
  it.each([
    ['2027-01-17T05:00', 'Sunrise 07:57', false],
    ['2027-01-17T14:15', 'Sunset 16:23', true],
    ['2027-01-17T21:00', 'Sunrise 07:56 +1', false],
  ])('at %s leads with %s', (localTime, inlineText, isUp) => {
    expect(buildContent(localTime).sun).toMatchObject({ inlineText, isUp });
  });

  it('marks a sunset after midnight', () => {
    const { sun } = buildContent('2027-06-21T12:00', REYKJAVIK);

    expect(formatValues(sun.dayValues).slice(1, 3)).toEqual([
      'Sunrise 02:55',
      'Sunset 00:04 +1',
    ]);
  });

  it('shows "None" for a missing last light', () => {
    const { sun } = buildContent('2027-06-21T12:00', REYKJAVIK);

    expect(formatValues(sun.dayValues)).toContain('Last light None');
  });

  it.each([
    ['2027-06-21T12:00', 'Sun does not set', '24 h 00 m'],
    ['2026-12-21T12:00', 'Sun does not rise', '0 h 00 m'],
  ])(
    'at %s on Svalbard leads with %s',
    (localTime, inlineText, dayLengthText) => {
      expect(buildContent(localTime, SVALBARD).sun).toMatchObject({
        inlineText,
        dayLengthText,
      });
    },
  );

  it('names the date of the next sunset in polar day', () => {
    const { nextEvent } = buildContent('2027-06-21T12:00', SVALBARD).sun;

    expect(formatValues([nextEvent])[0]).toMatch(/^Sunset 2\d Aug$/);
  });

  it('keeps the twilight times in polar night', () => {
    const { sun } = buildContent('2026-12-21T12:00', TROMSO);

    expect(formatValues(sun.lightValues)).toEqual([
      'First light 09:31',
      'Last light 13:53',
    ]);
  });

  it('centres the arc of a polar night', () => {
    const { arc } = buildContent('2026-12-21T12:00', TROMSO).sun;

    const bottomY = Math.max(...arc.points.map(({ y }) => y));

    expect((arc.horizonY + bottomY) / 2).toBeCloseTo(0.5, 2);
  });

  it('describes the day in sentences for screen readers', () => {
    expect(buildContent('2027-01-17T14:15').sun.accessibilityLabel).toBe(
      'Next: Sunset 16:23. Sunrise 07:57. Sunset 16:23. First light 07:19. Last light 17:01. Day length 8 hr 26 min. Home',
    );
  });
});
