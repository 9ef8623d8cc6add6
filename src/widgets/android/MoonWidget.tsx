import photograph from '@assets/images/moon-medium.png';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
} from 'react-native-android-widget';

import type { WidgetContent, WidgetDisc, WidgetValue } from '../model';
import { buildShadowSvg } from './drawings';
import type { WidgetLayout } from './layout';
import {
  buildAgeLine,
  buildValuePair,
  FONT_SIZES,
  type MeasuredPart,
  SecondaryLine,
  Spacer,
  SplitRow,
  Statistic,
} from './parts';
import { getLineHeight } from './text-metrics';
import { TextLine } from './TextLine';
import { FILL_STYLE, WidgetFrame } from './WidgetFrame';

/** The largest share of the content's width that the disc takes beside text. */
const SQUARE_DISC_RATIO = 0.54;
const WIDE_DISC_RATIO = 0.4;

/** At scale 1. In a taller widget the text stays together beside the disc. */
const MAX_WIDE_TEXT_HEIGHT = 138;

interface MoonWidgetProps {
  content: WidgetContent;
  layout: WidgetLayout;
}

const Disc = ({ disc, size }: { disc: WidgetDisc; size: number }) => {
  const side = Math.floor(size);
  const style = { width: side, height: side };
  return (
    <OverlapWidget style={style}>
      <ImageWidget
        image={photograph}
        imageWidth={side}
        imageHeight={side}
        // The library reads rotation as an integer.
        style={{ ...style, rotation: Math.round(disc.photographRotationDeg) }}
      />
      <SvgWidget svg={buildShadowSvg(disc)} style={style} />
    </OverlapWidget>
  );
};

/** The text under the disc. */
const buildDetails = ({ content, layout }: MoonWidgetProps): MeasuredPart => {
  const { moon, caption } = content;
  const { scale, shape, contentWidth } = layout;
  const headingSize = FONT_SIZES.heading * scale;
  const bodySize = FONT_SIZES.body * scale;
  const gap = 2 * scale;
  const isTall = shape === 'tall';
  const times = buildValuePair(moon.arrowValues, layout);
  const age = buildAgeLine(caption, layout);
  return {
    element: (
      <FlexWidget
        style={{
          width: 'match_parent',
          alignItems: isTall ? 'center' : 'flex-start',
        }}
      >
        <TextLine
          spans={[{ text: moon.phaseName, weight: 'semibold' }]}
          fontSize={headingSize}
          maxWidth={contentWidth}
        />
        {isTall && <SecondaryLine text={moon.subtitle} fontSize={bodySize} />}
        <FlexWidget style={{ paddingVertical: gap }}>
          <SecondaryLine
            text={moon.positionText}
            fontSize={bodySize}
            maxWidth={contentWidth}
          />
        </FlexWidget>
        {times.element}
        {age.element}
      </FlexWidget>
    ),
    height:
      getLineHeight(headingSize) +
      getLineHeight(bodySize, isTall ? 2 : 1) +
      2 * gap +
      times.height +
      age.height,
  };
};

const SquareContent = (props: MoonWidgetProps) => {
  const { moon, caption } = props.content;
  const { scale, contentWidth, contentHeight } = props.layout;
  const details = buildDetails(props);
  const gap = 5 * scale;
  const discSize = Math.min(
    contentWidth * SQUARE_DISC_RATIO,
    contentHeight - details.height - gap,
  );
  return (
    <FlexWidget style={FILL_STYLE}>
      <SplitRow
        gap={gap}
        start={<Disc disc={moon.disc} size={discSize} />}
        end={[
          <TextLine
            key="illumination"
            spans={[{ text: moon.illuminationText, weight: 'semibold' }]}
            fontSize={FONT_SIZES.percentage * scale}
            maxWidth={contentWidth - discSize - gap}
          />,
          <SecondaryLine
            key="location"
            text={caption.shortLocationLabel}
            fontSize={FONT_SIZES.label * scale}
          />,
        ]}
      />
      <Spacer />
      {details.element}
    </FlexWidget>
  );
};

const TallContent = (props: MoonWidgetProps) => {
  const { scale, contentWidth, contentHeight } = props.layout;
  const details = buildDetails(props);
  const discSize = Math.min(
    contentWidth,
    contentHeight - details.height - 10 * scale,
  );
  return (
    <FlexWidget style={FILL_STYLE}>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 0,
          flex: 1,
          alignItems: 'center',
          justifyContent: 'center',
          marginBottom: 8 * scale,
        }}
      >
        <Disc disc={props.content.moon.disc} size={discSize} />
      </FlexWidget>
      {details.element}
    </FlexWidget>
  );
};

const WideContent = ({ content, layout }: MoonWidgetProps) => {
  const { moon, caption } = content;
  const { shape, scale, contentWidth, contentHeight } = layout;
  const gap = 16 * scale;
  const discSize = Math.min(contentHeight, contentWidth * WIDE_DISC_RATIO);
  const textWidth = contentWidth - discSize - gap;
  const { positionValues, passValues } = moon;
  const rows =
    shape === 'strip'
      ? [[...positionValues, ...passValues]]
      : [positionValues, passValues];
  const columnWidth = Math.floor(textWidth / rows[0]!.length);
  const renderRow = (values: WidgetValue[], index: number) => (
    <FlexWidget
      key={index}
      style={{ flexDirection: 'row', paddingTop: 6 * scale }}
    >
      {values.map((value) => (
        <FlexWidget key={value.label} style={{ width: columnWidth }}>
          <Statistic
            value={value}
            scale={scale}
            maxWidth={columnWidth - 3 * scale}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );

  return (
    <FlexWidget
      style={{
        ...FILL_STYLE,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <Disc disc={moon.disc} size={discSize} />
      <FlexWidget
        style={{
          width: textWidth,
          height: Math.min(contentHeight, MAX_WIDE_TEXT_HEIGHT * scale),
          marginLeft: gap,
        }}
      >
        <TextLine
          spans={[{ text: moon.phaseName, weight: 'semibold' }]}
          fontSize={FONT_SIZES.title * scale}
          maxWidth={textWidth}
        />
        <SecondaryLine
          text={moon.subtitle}
          fontSize={FONT_SIZES.body * scale}
        />
        {buildAgeLine(caption, layout).element}
        <Spacer />
        {rows.map(renderRow)}
      </FlexWidget>
    </FlexWidget>
  );
};

const CONTENTS = {
  square: SquareContent,
  tall: TallContent,
  wide: WideContent,
  strip: WideContent,
};

export const MoonWidget = ({
  content,
  layout,
}: MoonWidgetProps): ReactElement => {
  const Content = CONTENTS[layout.shape];
  return (
    <WidgetFrame
      subject="moon"
      tint="moon-tint"
      layout={layout}
      accessibilityLabel={content.moon.accessibilityLabel}
    >
      <Content content={content} layout={layout} />
    </WidgetFrame>
  );
};
