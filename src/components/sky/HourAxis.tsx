import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { TimeFormat } from '@/helpers/format-time';
import { buildHourLabels } from '@/helpers/time-labels';
import type { Interval } from '@/types/time';

const MAX_FONT_SCALE = 1.15;
const LABEL_WIDTH = 64;

/** A label centers on its hour, except at the ends, where it stays inside the chart. */
const getLabelStyle = (x: number): ViewStyle => {
  if (x === 0) return { left: 0 };
  if (x === 1) return { right: 0 };
  return {
    left: `${x * 100}%`,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
  };
};

interface HourAxisProps {
  day: Interval;
  format: TimeFormat;
}

export const HourAxis = memo(function HourAxis({
  day,
  format,
}: HourAxisProps): ReactElement {
  return (
    <View className="h-[18px]">
      {buildHourLabels(day, format).map(({ x, text }) => (
        <View key={text} className="absolute" style={getLabelStyle(x)}>
          <AppText
            variant="chip"
            color="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
});
