import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getManualDirections } from '@/finder/guidance';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useIsCompact } from '@/hooks/use-is-compact';

import { AppText } from '../AppText';
import { BearingChart } from './BearingChart';
import { PositionTable } from './PositionTable';

interface CompassUnavailableProps {
  sky: FinderSky;
}

/** A chart and a table, for finding the moon without the sensors. */
export const CompassUnavailable = ({
  sky,
}: CompassUnavailableProps): ReactElement => {
  const isCompact = useIsCompact();

  return (
    <View className="grow justify-between gap-3">
      <View className={`items-center gap-1 ${isCompact ? 'pt-1' : 'pt-3'}`}>
        <AppText
          role="heading"
          variant={isCompact ? 'value' : 'title'}
          className="text-center"
        >
          Compass unavailable
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="secondary"
          className="text-center"
        >
          {getManualDirections(sky.moon, sky.path)}
        </AppText>
      </View>
      <BearingChart size={isCompact ? 150 : 250} sky={sky} />
      <PositionTable sky={sky} />
    </View>
  );
};
