import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { getManualDirections } from '@/finder/guidance';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useIsCompact } from '@/hooks/use-is-compact';

import { AppText } from '../AppText';
import { DialFace } from './DialFace';
import { MoonPointer } from './MoonPointer';
import { PositionTable } from './PositionTable';
import { LocationStatusChip } from './StatusChips';

interface CompassUnavailableProps {
  sky: FinderSky;
}

/** A north-up chart and a table, for finding the moon without the sensors. */
export const CompassUnavailable = ({
  sky,
}: CompassUnavailableProps): ReactElement => {
  const isCompact = useIsCompact();
  const northHeadingDeg = useSharedValue(0);
  const dialSize = isCompact ? 164 : 240;

  return (
    <View className="grow justify-between gap-3">
      <View className="items-center gap-1">
        <AppText
          role="heading"
          variant={isCompact ? 'value' : 'title'}
          className="text-center"
        >
          Compass unavailable
        </AppText>
        <AppText color="secondary" className="text-center">
          {getManualDirections(sky.moon, sky.path)}
        </AppText>
      </View>
      <View className="self-center" aria-hidden>
        <DialFace size={dialSize} path={sky.path} hasUprightLabels />
        <MoonPointer
          dialSize={dialSize}
          moon={sky.moon}
          headingDeg={northHeadingDeg}
        />
      </View>
      <View className="gap-3">
        <View className="items-center">
          <LocationStatusChip sky={sky} />
        </View>
        <PositionTable sky={sky} />
      </View>
    </View>
  );
};
