import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { SECOND_MS } from '@/helpers/time';
import { raceWithTimeout } from '@/helpers/timeout';
import type { LocationFix } from '@/types/location';
import {
  ANDROID_WIDGET_NAMES,
  renderAndroidWidget,
} from '@/widgets/android/render-widget';
import type { WidgetEntry } from '@/widgets/model';
import {
  parseSnapshot,
  SNAPSHOT_STORAGE_KEY,
  type StoredSnapshot,
  usesDeviceLocation,
} from '@/widgets/snapshot';
import { buildWidgetEntry } from '@/widgets/timeline';

import type { LocationSource, Services, WidgetPublisher } from './types';

/** The headless task has 30 s in total. */
export const FIX_TIMEOUT_MS = 5 * SECOND_MS;

const DRAWN_ACTIONS: WidgetTaskHandlerProps['widgetAction'][] = [
  'WIDGET_ADDED',
  'WIDGET_UPDATE',
  'WIDGET_RESIZED',
];

type WidgetServices = Pick<
  Services,
  'clock' | 'locationSource' | 'storage' | 'deviceSettings'
>;

interface AndroidWidgets {
  publisher: WidgetPublisher;
  /** Registers the headless task. It mounts no component and reads none of the app's stores. */
  registerTask(): void;
}

/** Reads only the system's cached fix, and only when location is allowed "always". */
const readBackgroundFix = async (
  locationSource: LocationSource,
): Promise<LocationFix | null> => {
  const { status } = await locationSource.getPermission('background');
  return status === 'granted' ? locationSource.getLastKnownFix() : null;
};

export const createAndroidWidgets = ({
  clock,
  locationSource,
  storage,
  deviceSettings,
}: WidgetServices): AndroidWidgets => {
  const loadEntry = async (): Promise<WidgetEntry> => {
    const snapshot = await storage
      .getItem(SNAPSHOT_STORAGE_KEY)
      .then(parseSnapshot, (): StoredSnapshot => 'unreadable');
    const fix = usesDeviceLocation(snapshot)
      ? await raceWithTimeout(
          readBackgroundFix(locationSource).catch(() => null),
          FIX_TIMEOUT_MS,
        )
      : null;
    const timezone = deviceSettings.getTimezone();
    return buildWidgetEntry(snapshot, clock.getNowMs(), { timezone, fix });
  };

  const publish = async (snapshotJson: string | null): Promise<void> => {
    await (snapshotJson === null
      ? storage.removeItem(SNAPSHOT_STORAGE_KEY)
      : storage.setItem(SNAPSHOT_STORAGE_KEY, snapshotJson));
    // The app's own fix is in the snapshot. Waiting for another could draw two publications out of order.
    const entry = buildWidgetEntry(
      parseSnapshot(snapshotJson),
      clock.getNowMs(),
      { timezone: deviceSettings.getTimezone() },
    );
    await Promise.all(
      ANDROID_WIDGET_NAMES.map((widgetName) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: (info) => renderAndroidWidget(entry, info),
        }),
      ),
    );
  };

  return {
    publisher: { publish },
    registerTask: () =>
      registerWidgetTaskHandler(
        async ({ widgetAction, widgetInfo, renderWidget }) => {
          if (!DRAWN_ACTIONS.includes(widgetAction)) return;
          renderWidget(renderAndroidWidget(await loadEntry(), widgetInfo));
        },
      ),
  };
};
