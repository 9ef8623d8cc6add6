import { MINUTE_MS } from '@/helpers/time';

import { buildCaption } from './caption';
import { createTimelineContext } from './context';
import { resolveWidgetLocation } from './location';
import type {
  WidgetDevice,
  WidgetEntry,
  WidgetNotice,
  WidgetTimeline,
} from './model';
import { createMoonContentBuilder } from './moon-content';
import type { StoredSnapshot } from './snapshot';
import { createSunContentBuilder } from './sun-content';

const ENTRY_INTERVAL_MS = 15 * MINUTE_MS;

/** Six hours, including both ends. */
const ENTRY_COUNT = 25;

const NOTICES: Record<'missing' | 'unreadable', WidgetNotice> = {
  missing: {
    accessibilityLabel: 'No place yet. Open Moonvane to set a place',
    title: 'No place yet',
    message: 'Open Moonvane to set a place',
    inlineText: 'Set a place in Moonvane',
    shortText: 'Set a place',
  },
  unreadable: {
    accessibilityLabel: 'Needs a refresh. Open Moonvane to update this widget',
    title: 'Needs a refresh',
    message: 'Open Moonvane to update this widget',
    inlineText: 'Open Moonvane to update',
    shortText: 'Open app',
  },
};

const createEntryBuilder = (
  snapshot: StoredSnapshot,
  nowMs: number,
  device?: WidgetDevice,
): ((timeMs: number) => WidgetEntry) => {
  if (typeof snapshot === 'string') {
    return (timeMs) => ({ timeMs, notice: NOTICES[snapshot] });
  }
  const location = resolveWidgetLocation(snapshot, nowMs, device);
  const context = createTimelineContext(location.observer, snapshot.clock24h);
  const generatedAtMs = Date.parse(snapshot.generatedAt);
  const buildMoon = createMoonContentBuilder(context);
  const buildSun = createSunContentBuilder(context);

  return (timeMs) => {
    const caption = buildCaption(location, timeMs - generatedAtMs);
    const moon = buildMoon(timeMs, caption);
    const sun = buildSun(timeMs, caption);
    return { timeMs, content: { caption, moon, sun } };
  };
};

/** Returns the first entry of the timeline. */
export const buildWidgetEntry = (
  snapshot: StoredSnapshot,
  nowMs: number,
  device?: WidgetDevice,
): WidgetEntry => createEntryBuilder(snapshot, nowMs, device)(nowMs);

/** Returns an entry every 15 minutes for 6 hours from nowMs, each computed for its own time. */
export const buildWidgetTimeline = (
  snapshot: StoredSnapshot,
  nowMs: number,
  device?: WidgetDevice,
): WidgetTimeline => {
  const buildEntry = createEntryBuilder(snapshot, nowMs, device);
  return {
    entries: Array.from({ length: ENTRY_COUNT }, (_, index) =>
      buildEntry(nowMs + index * ENTRY_INTERVAL_MS),
    ),
  };
};
