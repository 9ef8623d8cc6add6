import { HOME, LONG_NAME_LOCATION, TROMSO } from '@test/fakes/sample-locations';
import {
  createSnapshotFixture,
  type SnapshotOptions,
} from '@test/fakes/sample-snapshots';

import type { StoredSnapshot } from '@/widgets/snapshot';

export interface GalleryState {
  id: string;
  /** ISO 8601. */
  time: string;
  snapshot: StoredSnapshot;
}

const createState = (
  id: string,
  time: string,
  options: Partial<SnapshotOptions> = {},
): GalleryState => ({
  id,
  time,
  snapshot: createSnapshotFixture({ time, ...options }),
});

const REYKJAVIK = {
  latitude: 64.15,
  longitude: -21.94,
  timezone: 'Atlantic/Reykjavik',
};
const IN_TROMSO = { name: 'Tromsø', observer: TROMSO };

export const GALLERY_STATES: GalleryState[] = [
  createState('day', '2027-01-17T14:15:00Z', { name: HOME.name }),
  createState('night', '2027-01-17T17:40:00Z'),
  createState('moon-below', '2027-01-30T21:00:00Z', { name: HOME.name }),
  createState('full-moon', '2027-01-22T00:05:00Z'),
  createState('12-hour-long-name', '2027-01-28T23:50:00Z', {
    name: LONG_NAME_LOCATION.name,
    observer: LONG_NAME_LOCATION,
    clock24h: false,
  }),
  createState('old-snapshot', '2027-01-12T12:00:00Z', {
    time: '2027-01-09T09:00:00Z',
  }),
  createState('old-12-hour-late-sunset', '2027-06-21T22:00:00Z', {
    time: '2027-03-01T09:00:00Z',
    name: 'Reykjavík',
    observer: REYKJAVIK,
    clock24h: false,
  }),
  createState('polar-night-no-moonrise', '2027-01-05T11:00:00Z', IN_TROMSO),
  createState('polar-day', '2027-06-21T20:00:00Z', {
    ...IN_TROMSO,
    clock24h: false,
  }),
  { id: 'no-location', time: '2027-01-17T14:15:00Z', snapshot: 'missing' },
  { id: 'unreadable', time: '2027-01-17T14:15:00Z', snapshot: 'unreadable' },
];

/** In dp: the minimum, the design's sizes, common portrait and landscape cells, and resized extremes. */
export const GALLERY_SIZES = [
  { width: 110, height: 110 },
  { width: 158, height: 158 },
  { width: 338, height: 158 },
  { width: 269, height: 117 },
  { width: 554, height: 117 },
  { width: 130, height: 220 },
  { width: 176, height: 200 },
  { width: 276, height: 220 },
  { width: 349, height: 220 },
  { width: 130, height: 337 },
  { width: 349, height: 337 },
];

/** The pictures for Android's widget picker. */
export const PICKER_PREVIEWS = [
  { widgetName: 'MoonSmall', stateId: 'night', width: 158, height: 158 },
  { widgetName: 'MoonMedium', stateId: 'night', width: 338, height: 158 },
  { widgetName: 'SunSmall', stateId: 'day', width: 158, height: 158 },
  { widgetName: 'SunMedium', stateId: 'day', width: 338, height: 158 },
];
