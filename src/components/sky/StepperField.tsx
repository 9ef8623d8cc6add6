import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { type ColorName, MAX_DENSE_FONT_SCALE } from '@/theme';

interface StepperFieldProps {
  label: string;
  hint: string;
  caption: string;
  captionColor: ColorName;
  onPress: () => void;
  children: ReactNode;
}

/** The date or the time of the stepper. Both have the same width whatever their text. */
export const StepperField = ({
  label,
  hint,
  caption,
  captionColor,
  onPress,
  children,
}: StepperFieldProps): ReactElement => (
  <Touchable
    aria-label={label}
    accessibilityHint={hint}
    onPress={onPress}
    className="flex-1 items-center justify-center py-1"
  >
    <AppText
      variant="chip"
      color={captionColor}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
    >
      {caption}
    </AppText>
    {children}
  </Touchable>
);
