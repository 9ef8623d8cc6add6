/**
 * The entry point of the script that the iOS extension runs in JavaScriptCore.
 * WidgetEngine.swift calls these exports with strings and numbers.
 */

import { Settings } from 'luxon';

import type { WidgetDevice } from './model';
import {
  parseSnapshot,
  type SnapshotInputs,
  usesDeviceLocation,
} from './snapshot';
import { buildWidgetEntry, buildWidgetTimeline } from './timeline';

// No text depends on the locale, and detecting it costs memory: luxon would construct another Intl.DateTimeFormat.
Settings.defaultLocale = 'en-US';

export const needsFix = (snapshotJson: string | null): boolean =>
  usesDeviceLocation(parseSnapshot(snapshotJson));

export const buildTimelineJson = (
  snapshotJson: string | null,
  nowMs: number,
  deviceJson: string,
): string =>
  JSON.stringify(
    buildWidgetTimeline(
      parseSnapshot(snapshotJson),
      nowMs,
      JSON.parse(deviceJson) as WidgetDevice,
    ),
  );

const createGreenwichSnapshot = (nowMs: number): SnapshotInputs => ({
  schemaVersion: 1,
  generatedAt: new Date(nowMs).toISOString(),
  locationLabel: 'Greenwich',
  observer: { latitude: 51.48, longitude: 0, timezone: 'Europe/London' },
  locationSource: 'saved',
  fixTime: null,
  clock24h: true,
});

/** Returns one entry for the widget gallery. It shows the sky of Greenwich until the app has a location. */
export const buildPreviewJson = (
  snapshotJson: string | null,
  nowMs: number,
  deviceJson: string,
): string => {
  const snapshot = parseSnapshot(snapshotJson);
  return JSON.stringify(
    buildWidgetEntry(
      typeof snapshot === 'string' ? createGreenwichSnapshot(nowMs) : snapshot,
      nowMs,
      JSON.parse(deviceJson) as WidgetDevice,
    ),
  );
};
