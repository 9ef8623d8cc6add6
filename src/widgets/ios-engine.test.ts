import { createSnapshotFixture } from '@test/fakes/sample-snapshots';
import { loadIosEngine } from '@test/support/ios-engine';

import { buildWidgetTimeline } from './timeline';

const time = '2027-01-17T17:40:00Z';
const nowMs = Date.parse(time);
const deviceJson = JSON.stringify({ timezone: 'Europe/London' });
const engine = loadIosEngine();

const createJson = (options = {}) =>
  JSON.stringify(createSnapshotFixture({ time, ...options }));

const buildEntries = (snapshotJson, device = deviceJson) =>
  JSON.parse(engine.buildTimelineJson(snapshotJson, nowMs, device)).entries;

describe('buildTimelineJson', () => {
  it('returns the timeline that the unbundled code builds', () => {
    const expected = buildWidgetTimeline(
      createSnapshotFixture({ time }),
      nowMs,
    );

    expect(buildEntries(createJson())).toEqual(expected.entries);
  });

  it('asks for a place when nothing is stored', () => {
    expect(buildEntries(null)[0].notice.message).toBe(
      'Open Moonvane to set a place',
    );
  });

  it('returns a notice for an unreadable snapshot', () => {
    expect(buildEntries('{"schemaVersion"')[0].notice.title).toBe(
      'Needs a refresh',
    );
  });

  it('accepts the fix in the format that Swift encodes', () => {
    const device = `{"timezone":"America\\/New_York","fix":{"latitude":40.71,"longitude":-74.01,"timestamp":"${time}"}}`;

    const { sun } = buildEntries(createJson(), device)[0].content;

    expect(sun.title.text).toBe('Sunset 16:55');
  });

  it('keeps a name with quotes and brackets as text', () => {
    const name = `Jo's "camp" <2> & \\ 🌙`;

    const { caption } = buildEntries(createJson({ name }))[0].content;

    expect(caption.locationLabel).toBe(name);
  });
});

describe('buildPreviewJson', () => {
  it.each([
    ['the stored location', createJson({ name: 'Home' }), 'Home'],
    ['Greenwich when nothing is stored', null, 'Greenwich'],
  ])('shows %s', (_case, snapshotJson, expected) => {
    const json = engine.buildPreviewJson(snapshotJson, nowMs, deviceJson);

    expect(JSON.parse(json).content.caption.locationLabel).toBe(expected);
  });
});

describe('needsFix', () => {
  it.each([
    ['the GPS source', true, createJson()],
    ['a saved source', false, createJson({ name: 'Home' })],
    ['no snapshot', false, null],
  ])('for %s returns %s', (_case, expected, snapshotJson) => {
    expect(engine.needsFix(snapshotJson)).toBe(expected);
  });
});
