import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { LocationHeader } from '@/components/LocationHeader';
import { LocationPrompt } from '@/components/LocationPrompt';
import { Screen } from '@/components/Screen';
import { AltitudeChart } from '@/components/sky/AltitudeChart';
import { Headline } from '@/components/sky/Headline';
import { TimeStepper } from '@/components/sky/TimeStepper';
import { SkyTint } from '@/components/sun/SkyTint';
import { Stars } from '@/components/sun/Stars';
import { SunTable } from '@/components/sun/SunTable';
import { clamp } from '@/helpers/math';
import { buildSunDayView, buildSunView } from '@/helpers/sun-view';
import { useActiveLocation } from '@/hooks/use-active-location';
import { useDayView } from '@/hooks/use-day-view';
import { useDisplayedTime } from '@/hooks/use-displayed-time';
import type { ActiveLocation } from '@/types/location';

/** Everything but the plot, with the system bars. The plot takes the rest, so a tall phone does not scroll. */
const FIXED_CONTENT_HEIGHT = 716;

const getChartHeight = (windowHeight: number): number =>
  clamp(windowHeight - FIXED_CONTENT_HEIGHT, 92, 196);

interface SunContentProps {
  location: ActiveLocation;
}

const SunContent = ({ location }: SunContentProps): ReactElement => {
  const { observer } = location;
  const { height: windowHeight } = useWindowDimensions();
  const time = useDisplayedTime(observer.timezone);
  const dayView = useDayView(buildSunDayView, observer, time);
  const { period, headline, summary, nextEvent } = buildSunView(
    dayView,
    time.timeMs,
  );

  return (
    <Screen backdrop={<SkyTint period={period} />}>
      <ScrollView showsVerticalScrollIndicator={false}>
        <LocationHeader location={location} />
        <View className="pt-1">
          <Headline title={headline} subtitle={summary} />
        </View>
        <View className="gap-2.5 px-gutter pb-gutter">
          <AltitudeChart
            body="sun"
            curve={dayView.curve}
            time={time}
            height={getChartHeight(windowHeight)}
            positionText={summary}
            backdrop={<Stars period={period} />}
          />
          <TimeStepper time={time} />
          <SunTable dayView={dayView} nextEvent={nextEvent} />
        </View>
      </ScrollView>
    </Screen>
  );
};

export const Sun = (): ReactElement => {
  const location = useActiveLocation();
  return location ? <SunContent location={location} /> : <LocationPrompt />;
};
