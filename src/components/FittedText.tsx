import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_DENSE_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

const LINE_HEIGHTS = {
  title: 34,
  value: 27,
  heading: 22,
  body: 21,
  caption: 18,
  chip: 16,
};

/** Leaves a margin: iOS shrinks the font to 4 points if the frame rounds to less than the line height. */
const FRAME_HEIGHT_RATIO = 1.1;

interface FittedTextProps extends ComponentProps<typeof AppText> {
  variant: keyof typeof LINE_HEIGHTS;
}

/** One line that shrinks to fit, for changing text whose wrap would move the layout. */
export const FittedText = ({
  style,
  ...textProps
}: FittedTextProps): ReactElement => {
  const { fontScale } = useWindowDimensions();
  const lineHeight = LINE_HEIGHTS[textProps.variant];
  const minHeight =
    lineHeight * Math.min(fontScale, MAX_DENSE_FONT_SCALE) * FRAME_HEIGHT_RATIO;
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      style={[{ lineHeight, minHeight }, style]}
      {...textProps}
    />
  );
};
