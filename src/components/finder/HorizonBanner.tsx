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
      message={`Moon is below the horizon${rise}`}
    />
  );
};
