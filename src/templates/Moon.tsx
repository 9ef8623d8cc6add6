import { type ReactElement, useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { setPreviewTime } from '@/actions/view';
import { Card } from '@/components/Card';
import { LocationHeader } from '@/components/LocationHeader';
import { LocationPrompt } from '@/components/LocationPrompt';
import { MoonEvents } from '@/components/moon/MoonEvents';
import { NextPhases } from '@/components/moon/NextPhases';
import { OrbitDetails } from '@/components/moon/OrbitDetails';
import { PositionTiles } from '@/components/moon/PositionTiles';
import { MoonDisc } from '@/components/MoonDisc';
import { Screen } from '@/components/Screen';
import { AltitudeChart } from '@/components/sky/AltitudeChart';
import { Headline } from '@/components/sky/Headline';
import { TimeStepper } from '@/components/sky/TimeStepper';
import { formatDegrees } from '@/helpers/format-angle';
import { clamp } from '@/helpers/math';
import { buildMoonDayView, buildMoonView } from '@/helpers/moon-view';
import { useActiveLocation } from '@/hooks/use-active-location';
import { useDayView } from '@/hooks/use-day-view';
import { useDisplayedTime } from '@/hooks/use-displayed-time';
import type { ActiveLocation } from '@/types/location';

/** The stepper stays in view, so every card below it shows which time it describes. */
const STICKY_INDICES = [2];

/** At a height of 844, the whole chart is visible without scrolling. */
const getDiscSize = (windowHeight: number): number =>
  clamp(Math.round(windowHeight * 0.22), 140, 240);

interface MoonContentProps {
  location: ActiveLocation;
}

const MoonContent = ({ location }: MoonContentProps): ReactElement => {
  const { observer } = location;
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const time = useDisplayedTime(observer.timezone);
  const dayView = useDayView(buildMoonDayView, observer, time);
  const {
    position,
    phaseName,
    summary,
    horizonRelation,
    pastEventCount,
    nextPhases,
  } = buildMoonView(dayView, time.timeMs);

  const previewPhase = useCallback(
    (timeMs: number): void => {
      setPreviewTime(timeMs);
      scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
    [isMotionReduced],
  );

  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={STICKY_INDICES}
        showsVerticalScrollIndicator={false}
      >
        <View className="z-10">
          <LocationHeader location={location} />
        </View>
        <View className="gap-3 pt-3">
          <View className="items-center">
            <MoonDisc
              size={getDiscSize(windowHeight)}
              appearance={position}
              hasGlow
            />
          </View>
          <Headline title={phaseName} subtitle={summary} />
        </View>
        {/* ScrollView replaces the style of a sticky child, so the classes are on an inner view. */}
        <View>
          <View className="bg-background px-gutter py-2.5">
            <TimeStepper time={time} />
          </View>
        </View>
        <View className="gap-2.5 px-gutter pb-gutter">
          <PositionTiles
            position={position}
            horizonRelation={horizonRelation}
          />
          <Card className="px-4 py-3.5">
            <MoonEvents dayView={dayView} pastEventCount={pastEventCount} />
            <AltitudeChart
              body="moon"
              curve={dayView.curve}
              time={time}
              height={76}
              positionText={`altitude ${formatDegrees(position.altitudeDeg)}`}
            />
          </Card>
          <NextPhases
            phases={nextPhases}
            latitude={observer.latitude}
            maximumMs={time.limits.maximumMs}
            onSelect={previewPhase}
          />
          <OrbitDetails position={position} />
        </View>
      </ScrollView>
    </Screen>
  );
};

export const Moon = (): ReactElement => {
  const location = useActiveLocation();
  return location ? <MoonContent location={location} /> : <LocationPrompt />;
};
