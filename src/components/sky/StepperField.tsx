import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/theme';

/** The largest at which "10:48 PM" fits its field on a phone 320 points wide. */
export const MAX_STEPPER_FONT_SCALE = 1.2;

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
      maxFontSizeMultiplier={MAX_STEPPER_FONT_SCALE}
    >
      {caption}
    </AppText>
    {children}
  </Touchable>
);
