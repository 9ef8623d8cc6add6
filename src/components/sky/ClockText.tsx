import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText, type TextVariant } from '@/components/AppText';
import { type ColorName, MAX_DENSE_FONT_SCALE } from '@/theme';

/** It sets no line height, which Android would apply to the whole line. */
const DAY_PERIOD_STYLE = { fontSize: 12 };

interface ClockTextProps {
  /** "17:40" or "5:40 PM". */
  time: string;
  variant: TextVariant;
  color: ColorName;
  maxFontScale?: number;
}

/** A clock time whose AM or PM is set smaller. */
export const ClockText = ({
  time,
  variant,
  color,
  maxFontScale = MAX_DENSE_FONT_SCALE,
}: ClockTextProps): ReactElement => {
  const [digits, dayPeriod] = time.split(' ');
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
    >
      {digits}
      {dayPeriod && <Text style={DAY_PERIOD_STYLE}>{` ${dayPeriod}`}</Text>}
    </AppText>
  );
};
