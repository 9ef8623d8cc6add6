import * as v from 'valibot';

import {
  computeMoonState,
  computeSunDay,
  findNextSunEvent,
  type MoonState,
  type SunDay,
} from '@/astronomy';
import { COORDINATE_ENTRIES, TIMESTAMP_SCHEMA } from '@/helpers/schemas';
import type { ActiveLocation } from '@/types/location';
import type { Settings } from '@/types/settings';

export const SNAPSHOT_STORAGE_KEY = 'moonvane.widgetSnapshot';
export const HORIZON_EVENT_KINDS = ['sunrise', 'sunset'] as const;

const SNAPSHOT_INPUTS_SCHEMA = v.object({
  schemaVersion: v.literal(1),
  generatedAt: TIMESTAMP_SCHEMA,
  locationLabel: v.string(),
  observer: v.object({ ...COORDINATE_ENTRIES, timezone: v.string() }),
  locationSource: v.picklist(['gps', 'saved']),
  /** The time of the fix that observer comes from. Null when observer is a saved location. */
  fixTime: v.nullable(TIMESTAMP_SCHEMA),
  clock24h: v.boolean(),
});

/** The fields from which a refresh recomputes everything that it shows. */
export type SnapshotInputs = v.InferOutput<typeof SNAPSHOT_INPUTS_SCHEMA>;

export interface WidgetSnapshot extends SnapshotInputs {
  moon: MoonState;
  sun: SunDay;
  /** Null in polar day and polar night. */
  nextSunEvent: {
    kind: (typeof HORIZON_EVENT_KINDS)[number];
    time: string;
  } | null;
}

export type SnapshotSettings = Pick<Settings, 'locationSource' | 'clock24h'>;

export const createWidgetSnapshot = (
  location: ActiveLocation,
  { locationSource, clock24h }: SnapshotSettings,
  nowMs: number,
): WidgetSnapshot => {
  const { observer } = location;
  const sun = computeSunDay(nowMs, observer);
  const nextEvent =
    sun.polar === 'none'
      ? findNextSunEvent(nowMs, observer, HORIZON_EVENT_KINDS)
      : null;
  return {
    schemaVersion: 1,
    generatedAt: new Date(nowMs).toISOString(),
    locationLabel: location.label,
    observer,
    locationSource: location.source === 'gps' ? 'gps' : locationSource,
    fixTime: location.source === 'gps' ? location.fix.timestamp : null,
    clock24h,
    moon: computeMoonState(nowMs, observer),
    sun,
    nextSunEvent: nextEvent && {
      kind: nextEvent.kind,
      time: new Date(nextEvent.timeMs).toISOString(),
    },
  };
};

/** 'missing' when nothing is stored; 'unreadable' for invalid JSON, invalid fields or another schemaVersion. */
export type StoredSnapshot = SnapshotInputs | 'missing' | 'unreadable';

const STORED_SNAPSHOT_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  SNAPSHOT_INPUTS_SCHEMA,
);

export const parseSnapshot = (snapshotJson: string | null): StoredSnapshot => {
  if (snapshotJson === null) return 'missing';
  const result = v.safeParse(STORED_SNAPSHOT_SCHEMA, snapshotJson);
  return result.success ? result.output : 'unreadable';
};

/** True when a refresh should ask the system for a fix. */
export const usesDeviceLocation = (snapshot: StoredSnapshot): boolean =>
  typeof snapshot === 'object' && snapshot.locationSource === 'gps';
