import type { ReactElement } from 'react';

import { AppText, type TextVariant } from '@/components/AppText';
import { type ColorName, MAX_DENSE_FONT_SCALE } from '@/theme';

interface ClockTextProps {
  /** "17:40" or "5:40 PM". */
  time: string;
  variant: TextVariant;
  color: ColorName;
}

/** A clock time whose AM or PM is set smaller. */
export const ClockText = ({
  time,
  variant,
  color,
}: ClockTextProps): ReactElement => {
  const [digits, dayPeriod] = time.split(' ');
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
    >
      {digits}
      {dayPeriod && (
        <AppText
          variant="chip"
          color={color}
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        >
          {` ${dayPeriod}`}
        </AppText>
      )}
    </AppText>
  );
};
