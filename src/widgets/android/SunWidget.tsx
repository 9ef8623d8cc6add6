import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetContent } from '../model';
import { buildArcSvg } from './drawings';
import type { WidgetLayout } from './layout';
import {
  buildAgeLine,
  buildValuePair,
  FONT_SIZES,
  getStatisticHeight,
  type MeasuredPart,
  SecondaryLine,
  Spacer,
  SplitRow,
  Statistic,
} from './parts';
import { getLineHeight } from './text-metrics';
import { TextLine, toValueSpans } from './TextLine';
import { WidgetFrame } from './WidgetFrame';

/** At scale 1: keeps the marker clear of the text above and below the arc. */
const ARC_MARGIN = 9;
const MIN_ARC_HEIGHT = 10;

/** In a tall widget these keep a short day's arc from becoming a spike. */
const MAX_ARC_HEIGHT_RATIO = 0.72;
const MAX_ARC_ASPECT_RATIO = 0.65;

interface SunWidgetProps {
  content: WidgetContent;
  layout: WidgetLayout;
}

const buildSmallHeader = ({
  content,
  layout,
}: SunWidgetProps): MeasuredPart => {
  const { sun, caption } = content;
  const { scale, contentWidth } = layout;
  const labelSize = FONT_SIZES.label * scale;
  const headlineSize =
    (sun.isPolar ? FONT_SIZES.title : FONT_SIZES.display) * scale;
  const label = sun.headline.label.toUpperCase();
  const color = sun.isUp ? 'sun' : 'twilight';
  return {
    element: (
      <FlexWidget style={{ width: 'match_parent' }}>
        <SplitRow
          gap={6 * scale}
          start={
            <TextLine
              spans={[{ text: label, color, weight: 'semibold' }]}
              fontSize={labelSize}
            />
          }
          end={
            <SecondaryLine
              text={caption.shortLocationLabel}
              fontSize={labelSize}
            />
          }
        />
        <FlexWidget style={{ paddingTop: sun.isPolar ? 3 * scale : 0 }}>
          <TextLine
            spans={toValueSpans(sun.headline, 'semibold', 0.48)}
            fontSize={headlineSize}
            maxWidth={contentWidth}
          />
        </FlexWidget>
      </FlexWidget>
    ),
    height: getLineHeight(labelSize + headlineSize),
  };
};

const buildWideHeader = ({ content, layout }: SunWidgetProps): MeasuredPart => {
  const { title, subtitle } = content.sun;
  const { scale } = layout;
  const titleSize = FONT_SIZES.title * scale;
  return {
    element: (
      <SplitRow
        gap={10 * scale}
        alignItems="center"
        start={
          <TextLine
            spans={toValueSpans(title, 'semibold')}
            fontSize={titleSize}
          />
        }
        end={
          <SecondaryLine text={subtitle} fontSize={FONT_SIZES.body * scale} />
        }
      />
    ),
    height: getLineHeight(titleSize),
  };
};

const getColumnAlignment = (index: number, columnCount: number) => {
  if (index === 0) return 'flex-start';
  return index === columnCount - 1 ? 'flex-end' : 'center';
};

const buildWideFooter = ({ content, layout }: SunWidgetProps): MeasuredPart => {
  const { dayValues } = content.sun;
  const { scale, contentWidth } = layout;
  return {
    element: (
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          justifyContent: 'space-between',
        }}
      >
        {dayValues.map((value, index) => (
          <Statistic
            key={value.label}
            value={value}
            scale={scale}
            maxWidth={(contentWidth / dayValues.length) * 1.1}
            alignItems={getColumnAlignment(index, dayValues.length)}
          />
        ))}
      </FlexWidget>
    ),
    height: getStatisticHeight(scale),
  };
};

export const SunWidget = (props: SunWidgetProps): ReactElement => {
  const { content, layout } = props;
  const { sun, caption } = content;
  const { shape, scale, padding, contentWidth, contentHeight } = layout;
  const isWide = shape === 'wide' || shape === 'strip';
  const header = isWide ? buildWideHeader(props) : buildSmallHeader(props);
  const footer = isWide
    ? buildWideFooter(props)
    : buildValuePair(sun.arrowValues, layout);
  const age = buildAgeLine(caption, layout);

  const freeHeight = contentHeight - header.height - age.height - footer.height;
  const arcHeight = Math.min(
    Math.max(freeHeight - 2 * ARC_MARGIN * scale, MIN_ARC_HEIGHT * scale),
    freeHeight * MAX_ARC_HEIGHT_RATIO,
    contentWidth * MAX_ARC_ASPECT_RATIO,
  );
  const arcTop =
    padding + header.height + age.height + (freeHeight - arcHeight) / 2;

  return (
    <WidgetFrame
      subject="sun"
      tint={sun.isUp ? 'sun-tint' : 'twilight-tint'}
      layout={layout}
      accessibilityLabel={sun.accessibilityLabel}
      backdropSvg={buildArcSvg(sun, layout, { top: arcTop, height: arcHeight })}
    >
      {header.element}
      {age.element}
      <Spacer />
      {footer.element}
    </WidgetFrame>
  );
};
