import { createFixFixture } from '@test/fakes/sample-locations';
import { createSnapshotFixture } from '@test/fakes/sample-snapshots';
import { GREENWICH, NEW_YORK, SYDNEY } from '@test/observers';

import { resolveWidgetLocation } from './location';

const time = '2027-01-17T12:00:00Z';
const nowMs = Date.parse('2027-01-18T12:00:00Z');

const createDevice = (fixTime = '2027-01-18T11:00:00Z') => ({
  timezone: NEW_YORK.timezone,
  fix: createFixFixture(NEW_YORK, fixTime),
});

const resolve = (options, device) =>
  resolveWidgetLocation(
    createSnapshotFixture({ time, ...options }),
    nowMs,
    device,
  );

describe('resolveWidgetLocation', () => {
  it('prefers the fix and the time zone of the refresh', () => {
    expect(resolve({}, createDevice()).observer).toEqual(NEW_YORK);
  });

  it('keeps the stored position when the refresh has no fix', () => {
    expect(resolve({}, { timezone: 'Europe/Paris' }).observer).toEqual({
      ...GREENWICH,
      timezone: 'Europe/Paris',
    });
  });

  it('ignores a fix that is older than the stored one', () => {
    const { observer } = resolve({}, createDevice('2027-01-16T12:00:00Z'));

    expect(observer.longitude).toBe(GREENWICH.longitude);
  });

  it('replaces a stored fix that is dated in the future', () => {
    const { observer } = resolve({ time: '2027-03-01T00:00Z' }, createDevice());

    expect(observer).toEqual(NEW_YORK);
  });

  it('keeps a saved source and its time zone during travel', () => {
    expect(
      resolve({ name: 'Home', observer: SYDNEY }, createDevice()),
    ).toMatchObject({ label: 'Home', observer: SYDNEY });
  });

  describe('when the GPS source has fallen back to a saved location', () => {
    const options = { name: 'Home', observer: SYDNEY, locationSource: 'gps' };

    it('keeps its name and time zone without a fix', () => {
      expect(resolve(options, { timezone: 'Europe/Paris' })).toMatchObject({
        label: 'Home',
        observer: SYDNEY,
      });
    });

    it('changes to the current location with a fix', () => {
      expect(resolve(options, createDevice())).toMatchObject({
        label: 'Current location',
        observer: NEW_YORK,
      });
    });
  });

  it.each([
    ['gps', 'Europe/London', 'Not/AZone', 'Europe/London'],
    ['saved', 'Not/AZone', 'Europe/Paris', 'Europe/Paris'],
    ['saved', 'Not/AZone', '', 'UTC'],
  ])(
    'with source %s, stored zone %s and device zone "%s" uses %s',
    (locationSource, timezone, deviceTimezone, expected) => {
      const snapshot = {
        ...createSnapshotFixture({ time }),
        locationSource,
        observer: { ...GREENWICH, timezone },
      };

      const { observer } = resolveWidgetLocation(snapshot, nowMs, {
        timezone: deviceTimezone,
      });

      expect(observer.timezone).toBe(expected);
    },
  );
});
