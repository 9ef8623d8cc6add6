import type { ReactElement, ReactNode } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetCaption, WidgetValue } from '../model';
import type { WidgetLayout } from './layout';
import { getLineHeight } from './text-metrics';
import {
  estimateLineWidthEm,
  TextLine,
  type TextSpan,
  toValueSpans,
} from './TextLine';

/** Font sizes at scale 1. */
export const FONT_SIZES = {
  display: 27,
  percentage: 23,
  title: 17,
  value: 15,
  heading: 14,
  time: 13,
  body: 12,
  label: 11,
  age: 10,
};

const MIN_PAIR_GAP_EM = 0.3;
const PAIR_ROW_STYLE = {
  width: 'match_parent',
  flexDirection: 'row',
  justifyContent: 'space-between',
} as const;

export const Spacer = (): ReactElement => <FlexWidget style={{ flex: 1 }} />;

interface SplitRowProps {
  start: ReactElement;
  end: ReactNode;
  gap: number;
  alignItems?: 'flex-start' | 'center';
}

/** start keeps its size, and end is right-aligned in the remaining width. */
export const SplitRow = ({
  start,
  end,
  gap,
  alignItems = 'flex-start',
}: SplitRowProps): ReactElement => (
  <FlexWidget
    style={{ flexDirection: 'row', width: 'match_parent', alignItems }}
  >
    {start}
    <FlexWidget
      style={{ width: 0, flex: 1, marginLeft: gap, alignItems: 'flex-end' }}
    >
      {end}
    </FlexWidget>
  </FlexWidget>
);

interface SecondaryLineProps {
  text: string;
  fontSize: number;
  maxWidth?: number;
}

export const SecondaryLine = ({
  text,
  ...props
}: SecondaryLineProps): ReactElement => (
  <TextLine spans={[{ text, color: 'secondary' }]} {...props} />
);

/** A part whose height a layout subtracts to size its drawing. */
export interface MeasuredPart {
  element: ReactElement;
  height: number;
}

/** Empty unless the snapshot is old. */
export const buildAgeLine = (
  { ageText }: WidgetCaption,
  { scale }: WidgetLayout,
): MeasuredPart => {
  if (!ageText) return { element: <FlexWidget />, height: 0 };
  const fontSize = FONT_SIZES.age * scale;
  const paddingTop = 2 * scale;
  return {
    element: (
      <FlexWidget style={{ paddingTop }}>
        <SecondaryLine text={ageText} fontSize={fontSize} />
      </FlexWidget>
    ),
    height: getLineHeight(fontSize) + paddingTop,
  };
};

const toLabeledSpans = (value: WidgetValue): TextSpan[] => [
  { text: `${value.label} `, color: 'secondary', sizeRatio: 0.92 },
  ...toValueSpans(value, 'medium'),
];

/** Puts the values at the two ends of one line, or on a line each when they do not fit at the body size. */
export const buildValuePair = (
  values: WidgetValue[],
  { scale, contentWidth }: WidgetLayout,
): MeasuredPart => {
  const lines = values.map(toLabeledSpans);
  const rowFontSize =
    contentWidth / (estimateLineWidthEm(lines.flat()) + MIN_PAIR_GAP_EM);
  const isRow = rowFontSize >= FONT_SIZES.label * scale;
  const fontSize = isRow
    ? Math.min(rowFontSize, FONT_SIZES.time * scale)
    : FONT_SIZES.body * scale;
  const elements = lines.map((spans, index) => (
    <TextLine key={index} spans={spans} fontSize={fontSize} />
  ));
  return {
    element: (
      <FlexWidget style={isRow ? PAIR_ROW_STYLE : {}}>{elements}</FlexWidget>
    ),
    height: getLineHeight(fontSize, isRow ? 1 : lines.length),
  };
};

interface StatisticProps {
  value: WidgetValue;
  scale: number;
  maxWidth: number;
  alignItems?: 'flex-start' | 'center' | 'flex-end';
}

export const getStatisticHeight = (scale: number): number =>
  getLineHeight((FONT_SIZES.label + FONT_SIZES.value) * scale);

/** A label above its value. */
export const Statistic = ({
  value,
  scale,
  maxWidth,
  alignItems,
}: StatisticProps): ReactElement => (
  <FlexWidget style={{ alignItems }}>
    <SecondaryLine
      text={value.label}
      fontSize={FONT_SIZES.label * scale}
      maxWidth={maxWidth}
    />
    <TextLine
      spans={toValueSpans(value, 'semibold', 0.66)}
      fontSize={FONT_SIZES.value * scale}
      maxWidth={maxWidth}
    />
  </FlexWidget>
);
