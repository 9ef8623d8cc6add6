import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { TimeFormat } from '@/helpers/format-time';
import { buildHourLabels } from '@/helpers/time-labels';
import type { Interval } from '@/types/time';

const MAX_FONT_SCALE = 1.15;

interface HourAxisProps {
  day: Interval;
  format: TimeFormat;
}

export const HourAxis = memo(function HourAxis({
  day,
  format,
}: HourAxisProps): ReactElement {
  return (
    <View className="flex-row justify-between">
      {buildHourLabels(day, format).map(({ x, text }) => {
        // The first and last labels align with the edges, and the others center on their hour.
        const isAtEdge = x === 0 || x === 1;
        return (
          <View
            key={x}
            className={isAtEdge ? '' : 'absolute -ml-8 w-16 items-center'}
            style={isAtEdge ? undefined : { left: `${x * 100}%` }}
          >
            <AppText
              variant="chip"
              color="secondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});
