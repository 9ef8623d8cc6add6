import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFinderSky } from '@/hooks/use-finder-sky';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { useTracking } from '@/hooks/use-tracking';
import { useFinderStore } from '@/stores/finder.store';
import type { ActiveLocation } from '@/types/location';

import { CompassUnavailable } from './CompassUnavailable';
import { GuidanceText } from './GuidanceText';
import { HorizonBanner } from './HorizonBanner';
import { Instruments } from './Instruments';
import { KeepAwake } from './KeepAwake';
import { Readout } from './Readout';
import { StatusChips } from './StatusChips';
import { WarningBanner } from './WarningBanner';

interface LiveFinderProps {
  location: ActiveLocation;
}

export const LiveFinder = ({ location }: LiveFinderProps): ReactElement => {
  const sky = useFinderSky(location);
  const pointing = useTracking({
    target: sky.target,
    declinationDeg: sky.declinationDeg ?? 0,
  });
  const isCompassUnavailable = useFinderStore(
    (state) => state.isCompassUnavailable,
  );
  const isScreenActive = useIsScreenActive();
  const isCompact = useIsCompact();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName={`grow px-gutter ${isCompact ? 'gap-1 pb-1.5' : 'gap-2 pb-3.5'}`}
    >
      <WarningBanner sky={sky} />
      <HorizonBanner sky={sky} />
      {isCompassUnavailable ? (
        <CompassUnavailable sky={sky} />
      ) : (
        <>
          {isScreenActive && <KeepAwake />}
          <GuidanceText sky={sky} />
          <Instruments sky={sky} pointing={pointing} />
          {/* On a short screen the chips come last, so banners push them out of view first. */}
          <View className={isCompact ? 'flex-col-reverse gap-1.5' : 'gap-3'}>
            <StatusChips sky={sky} />
            <Readout sky={sky} />
          </View>
        </>
      )}
    </ScrollView>
  );
};
