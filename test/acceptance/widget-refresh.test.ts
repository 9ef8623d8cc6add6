import { createSnapshotFixture } from '@test/fakes/sample-snapshots';
import {
  getDrawnWidget,
  setUpAndroidWidgets,
} from '@test/support/android-widgets';
import { loadIosEngine } from '@test/support/ios-engine';

import { MINUTE_MS } from '@/helpers/time';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {},
}));

const SUN_TIMES = ['07:19', '07:57', '16:23', '17:01'];

const getMarkerX = ({ svg }) => Number(/id="marker" cx="(.+?)"/.exec(svg)[1]);

describe.each([
  ['by day', '2027-01-17T14:15:00Z'],
  ['by night', '2027-01-17T21:00:00Z'],
])(
  'acceptance check 9: Add a medium sun widget, then disable network (%s)',
  (_period, time) => {
    const snapshotJson = JSON.stringify(createSnapshotFixture({ time }));

    it('moves the marker and keeps the times on Android', async () => {
      const fetchSpy = jest
        .spyOn(globalThis, 'fetch')
        .mockRejectedValue(new TypeError('Network request failed'));
      const { services, publisher, runTask } = setUpAndroidWidgets({ time });
      await publisher.publish(snapshotJson);
      await runTask('SunMedium', { widgetAction: 'WIDGET_ADDED' });
      const before = getDrawnWidget();

      services.clock.setNowMs(Date.parse(time) + 15 * MINUTE_MS);
      await runTask('SunMedium');
      const after = getDrawnWidget();

      // 15 minutes are 1/96 of the arc's 310 dp.
      expect(getMarkerX(after) - getMarkerX(before)).toBeCloseTo(310 / 96, 0);
      expect(after.texts).toEqual(before.texts);
      expect(after.texts).toEqual(expect.arrayContaining(SUN_TIMES));
      expect(fetchSpy).not.toHaveBeenCalled();
    });

    it('moves the marker and keeps the times on iOS', () => {
      const json = loadIosEngine().buildTimelineJson(
        snapshotJson,
        Date.parse(time),
        JSON.stringify({ timezone: 'Europe/London' }),
      );

      const [before, after] = JSON.parse(json).entries.map(
        ({ content }) => content.sun,
      );
      expect(after.marker.x - before.marker.x).toBeCloseTo(1 / 96, 5);
      expect(after.dayValues).toEqual(before.dayValues);
      expect(after.dayValues.map(({ text }) => text)).toEqual(SUN_TIMES);
    });
  },
);
