import { createFixFixture } from '@test/fakes/sample-locations';
import { createSnapshotFixture } from '@test/fakes/sample-snapshots';
import { NEW_YORK } from '@test/observers';
import {
  getDrawnWidget,
  nativeModule,
  setUpAndroidWidgets,
} from '@test/support/android-widgets';

import { SNAPSHOT_STORAGE_KEY } from '@/widgets/snapshot';

import { FIX_TIMEOUT_MS } from './android-widgets';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {},
}));

const time = '2027-01-17T14:15:00Z';

const createJson = (options = {}) =>
  JSON.stringify(createSnapshotFixture({ time, ...options }));

const setUpPublished = async (options = {}, snapshotOptions = {}) => {
  const widgets = setUpAndroidWidgets({ time, ...options });
  await widgets.publisher.publish(createJson(snapshotOptions));
  return widgets;
};

afterEach(() => jest.useRealTimers());

describe('the headless task', () => {
  it.each([
    ['WIDGET_ADDED', 1],
    ['WIDGET_UPDATE', 1],
    ['WIDGET_RESIZED', 1],
    ['WIDGET_DELETED', 0],
  ])('on %s draws %d widgets', async (widgetAction, count) => {
    const { runTask } = await setUpPublished();

    await runTask('MoonSmall', { widgetAction });

    expect(nativeModule.drawWidgetById).toHaveBeenCalledTimes(count);
  });

  it.each([
    ['MoonSmall', 'moonvane://moon', /^Waxing Gibbous/],
    ['MoonMedium', 'moonvane://moon', /^Waxing Gibbous/],
    ['SunSmall', 'moonvane://sun', /^Next: Sunset/],
    ['SunMedium', 'moonvane://sun', /^Next: Sunset/],
  ])('makes %s a labelled link to %s', async (widgetName, uri, label) => {
    const { runTask } = await setUpPublished();

    await runTask(widgetName);

    expect(getDrawnWidget().rootProps).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri },
      accessibilityLabel: expect.stringMatching(label),
    });
  });

  it('gives a widened small widget the medium layout', async () => {
    const { runTask } = await setUpPublished();

    await runTask('MoonSmall', { width: 300 });

    expect(getDrawnWidget().texts).toContain('Azimuth');
  });

  it('draws valid geometry when the launcher reports a size of 0', async () => {
    const { runTask } = await setUpPublished();

    await runTask('SunSmall', { width: 0, height: 0 });

    expect(getDrawnWidget().svg).toContain('viewBox="0 0 110 110"');
  });

  it('selects each font by its file alone, which avoids synthetic bold', async () => {
    const { runTask } = await setUpPublished();

    await runTask('MoonMedium');

    const treeJson = JSON.stringify(nativeModule.drawWidgetById.mock.calls);
    expect(treeJson).toContain('Inter_600SemiBold');
    expect(treeJson).not.toContain('fontWeight');
  });

  it('keeps the location name out of the SVG', async () => {
    const name = 'Bed & <Breakfast>';
    const { runTask } = await setUpPublished({}, { name });

    await runTask('SunSmall');

    expect(getDrawnWidget().texts).toContain(name);
    expect(getDrawnWidget().svg).not.toContain('Breakfast');
  });

  it('asks for a place before the app has published', async () => {
    await setUpAndroidWidgets().runTask('MoonSmall');

    expect(getDrawnWidget().texts).toContain('Open Moonvane to set a place');
  });

  it('shows a notice for an unreadable snapshot', async () => {
    const { services, runTask } = setUpAndroidWidgets();
    services.storage.items[SNAPSHOT_STORAGE_KEY] = '{';

    await runTask('SunMedium');

    expect(getDrawnWidget().texts).toContain('Needs a refresh');
  });

  it('shows a notice when the storage fails', async () => {
    const { services, runTask } = await setUpPublished();
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error());

    await runTask('SunMedium');

    expect(getDrawnWidget().texts).toContain('Needs a refresh');
  });

  describe('after travel', () => {
    const lastKnownFix = createFixFixture(NEW_YORK, time);
    const setUpTravel = (background) =>
      setUpPublished({ gps: { background, lastKnownFix } });

    it('follows the cached fix when location is allowed always', async () => {
      const { services, runTask } = await setUpTravel('granted');
      services.deviceSettings.options.timezone = NEW_YORK.timezone;

      await runTask('SunMedium');

      expect(getDrawnWidget().texts).toContain('Sunset 16:55');
    });

    it('does not start the GPS receiver', async () => {
      const { services, runTask } = await setUpTravel('granted');

      await runTask('SunMedium');

      expect(services.locationSource.fixRequestCount).toBe(0);
    });

    it('keeps the stored position without that permission', async () => {
      const { runTask } = await setUpTravel('denied');

      await runTask('SunMedium');

      expect(getDrawnWidget().texts).toContain('Sunset 16:23');
    });

    it.each([
      ['rejects', () => Promise.reject(new Error())],
      ['never settles', () => new Promise(() => {})],
    ])('keeps the stored position when the fix %s', async (_case, getFix) => {
      jest.useFakeTimers();
      const { services, runTask } = await setUpTravel('granted');
      services.locationSource.getLastKnownFix = getFix;

      const task = runTask('SunMedium');
      await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
      await task;

      expect(getDrawnWidget().texts).toContain('Sunset 16:23');
    });
  });
});

describe('publish', () => {
  it('redraws each widget on the home screen', async () => {
    const { publisher } = setUpAndroidWidgets({ time });
    nativeModule.getWidgetInfo.mockImplementation(async (widgetName) =>
      widgetName === 'SunSmall'
        ? [{ widgetName, widgetId: 7, width: 158, height: 158 }]
        : [],
    );

    await publisher.publish(createJson({ name: 'Home' }));

    expect(getDrawnWidget().texts).toContain('Home');
  });

  it('removes the stored snapshot for null', async () => {
    const { services, publisher } = await setUpPublished();

    await publisher.publish(null);

    expect(services.storage.items).not.toHaveProperty([SNAPSHOT_STORAGE_KEY]);
  });

  it('rejects when the write fails', async () => {
    const { services, publisher } = setUpAndroidWidgets();
    const error = new Error('Disk full.');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(error);

    await expect(publisher.publish(createJson())).rejects.toBe(error);
  });
});
