import type { ReactElement } from 'react';

import { formatUpcomingEventTime } from '@/helpers/format-time';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useTimeFormat } from '@/hooks/use-time-format';

import { Banner } from './Banner';

interface HorizonBannerProps {
  sky: FinderSky;
}

export const HorizonBanner = ({
  sky: { moon, path, nowMs, location },
}: HorizonBannerProps): ReactElement | null => {
  const timeFormat = useTimeFormat(location.observer.timezone);
  if (moon.isUp) return null;

  const rise = path.rise
    ? ` — rises ${formatUpcomingEventTime(path.rise.timeMs, nowMs, timeFormat)}`
    : '';
  return (
    <Banner
      icon="weather-night"
      iconColor="twilight"
      // A no-break space keeps AM or PM on the line of its time.
      message={`Moon is below the horizon${rise.replace(/ (?=[AP]M)/, '\u00a0')}`}
    />
  );
};
