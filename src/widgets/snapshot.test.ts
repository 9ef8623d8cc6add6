import { createSnapshotFixture } from '@test/fakes/sample-snapshots';
import { GREENWICH, SVALBARD } from '@test/observers';

import { computeMoonState, computeSunDay } from '@/astronomy';

import { parseSnapshot } from './snapshot';

const time = '2027-01-17T14:15:00.000Z';
const snapshot = createSnapshotFixture({ time });

describe('createWidgetSnapshot', () => {
  it('holds the current sky and the inputs of a recomputation', () => {
    expect(snapshot).toEqual({
      schemaVersion: 1,
      generatedAt: time,
      locationLabel: 'Current location',
      observer: GREENWICH,
      locationSource: 'gps',
      fixTime: time,
      clock24h: true,
      moon: computeMoonState(Date.parse(time), GREENWICH),
      sun: computeSunDay(Date.parse(time), GREENWICH),
      nextSunEvent: { kind: 'sunset', time: snapshot.sun.sunset },
    });
  });

  it('has no next sun event in polar night', () => {
    const { nextSunEvent } = createSnapshotFixture({
      time,
      observer: SVALBARD,
    });

    expect(nextSunEvent).toBeNull();
  });

  it('keeps the GPS source when the app shows a saved location in its place', () => {
    expect(
      createSnapshotFixture({ time, name: 'Home', locationSource: 'gps' }),
    ).toMatchObject({ locationSource: 'gps', fixTime: null });
  });
});

describe('parseSnapshot', () => {
  const serialize = (overrides) =>
    JSON.stringify({ ...snapshot, ...overrides });

  it('reads what the app publishes', () => {
    expect(parseSnapshot(serialize({}))).toMatchObject({
      generatedAt: time,
      observer: GREENWICH,
    });
  });

  it('reports null as missing', () => {
    expect(parseSnapshot(null)).toBe('missing');
  });

  it.each([
    ['empty text', ''],
    ['truncated JSON', serialize({}).slice(0, 80)],
    ['JSON null', 'null'],
    ['another schemaVersion', serialize({ schemaVersion: 2 })],
    ['no observer', serialize({ observer: undefined })],
    ['latitude 95', serialize({ observer: { ...GREENWICH, latitude: 95 } })],
    ['an invalid generatedAt', serialize({ generatedAt: 'yesterday' })],
  ])('reports %s as unreadable', (_case, json) => {
    expect(parseSnapshot(json)).toBe('unreadable');
  });
});
