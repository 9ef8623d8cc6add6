import { GPS_LOCATION_LABEL } from '@/helpers/active-location';
import type { Observer } from '@/types/geography';
import type { ActiveLocation } from '@/types/location';
import { createWidgetSnapshot, type WidgetSnapshot } from '@/widgets/snapshot';

import { createFixFixture, GREENWICH } from './sample-locations';

export interface SnapshotOptions {
  /** When the app published it, as ISO 8601. */
  time: string;
  observer?: Observer;
  /** The name of a saved location. Without it, observer is a GPS fix. */
  name?: string;
  locationSource?: 'gps' | 'saved';
  clock24h?: boolean;
}

export const createSnapshotFixture = ({
  time,
  observer: { latitude, longitude, timezone } = GREENWICH,
  name,
  locationSource = name ? 'saved' : 'gps',
  clock24h = true,
}: SnapshotOptions): WidgetSnapshot => {
  const observer = { latitude, longitude, timezone };
  const location: ActiveLocation = name
    ? { source: 'saved', locationId: name, label: name, observer }
    : {
        source: 'gps',
        fix: createFixFixture(observer, time),
        label: GPS_LOCATION_LABEL,
        observer,
      };
  return createWidgetSnapshot(
    location,
    { locationSource, clock24h },
    Date.parse(time),
  );
};
