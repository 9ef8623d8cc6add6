import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { type ColorName, colors, fontFamilies } from '@/theme';

import type { WidgetValue } from '../model';
import { estimateWidthEm, FONT_PADDING_EM } from './text-metrics';

export interface TextSpan {
  text: string;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  /** The font size relative to the line's. */
  sizeRatio?: number;
}

/** Each weight is a font file. With a fontWeight of 500 or more, the library adds synthetic bold before Android 9. */
export const getTextStyle = (
  { color = 'primary', weight = 'regular', sizeRatio = 1 }: Partial<TextSpan>,
  fontSize: number,
): TextWidgetStyle => ({
  color: colors[color],
  fontFamily: fontFamilies[weight],
  fontSize: fontSize * sizeRatio,
});

/** Returns the value's text and its smaller suffix. */
export const toValueSpans = (
  { text, suffix }: WidgetValue,
  weight: TextSpan['weight'],
  suffixRatio = 0.72,
): TextSpan[] => [
  { text, weight },
  { text: suffix && ` ${suffix}`, color: 'secondary', sizeRatio: suffixRatio },
];

export const estimateLineWidthEm = (spans: TextSpan[]): number =>
  spans.reduce(
    (sum, { text, sizeRatio = 1 }) => sum + estimateWidthEm(text) * sizeRatio,
    0,
  );

interface TextLineProps {
  spans: TextSpan[];
  fontSize: number;
  /** The text shrinks to this width. Without it, text that overflows ends in an ellipsis. */
  maxWidth?: number;
}

/** One line of spans on a shared baseline. A widget is a bitmap of fixed size, so it ignores the system font scale. */
export const TextLine = ({
  spans,
  fontSize,
  maxWidth = Infinity,
}: TextLineProps): ReactElement => {
  const fittedSize = Math.min(fontSize, maxWidth / estimateLineWidthEm(spans));
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        marginTop: -FONT_PADDING_EM.top * fittedSize,
        marginBottom: -FONT_PADDING_EM.bottom * fittedSize,
      }}
    >
      {spans
        .filter(({ text }) => text !== '')
        .map((span, index) => (
          <TextWidget
            key={index}
            text={span.text}
            maxLines={1}
            truncate="END"
            allowFontScaling={false}
            style={getTextStyle(span, fittedSize)}
          />
        ))}
    </FlexWidget>
  );
};
