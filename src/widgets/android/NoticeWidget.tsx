import type { ReactElement } from 'react';
import { SvgWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetSubject } from '../links';
import type { WidgetNotice } from '../model';
import { buildBadgeSvg } from './drawings';
import type { WidgetLayout } from './layout';
import { FONT_SIZES, Spacer } from './parts';
import { getTextStyle, TextLine } from './TextLine';
import { WidgetFrame } from './WidgetFrame';

const BADGE_SIZE = 44;

interface NoticeWidgetProps {
  subject: WidgetSubject;
  notice: WidgetNotice;
  layout: WidgetLayout;
}

export const NoticeWidget = ({
  subject,
  notice,
  layout,
}: NoticeWidgetProps): ReactElement => {
  const { scale, contentWidth } = layout;
  const badgeSize = BADGE_SIZE * scale;
  return (
    <WidgetFrame
      subject={subject}
      tint={`${subject}-tint`}
      layout={layout}
      accessibilityLabel={notice.accessibilityLabel}
    >
      <SvgWidget
        svg={buildBadgeSvg(subject)}
        style={{ width: badgeSize, height: badgeSize }}
      />
      <Spacer />
      <TextLine
        spans={[{ text: notice.title, weight: 'semibold' }]}
        fontSize={FONT_SIZES.title * scale}
        maxWidth={contentWidth}
      />
      <TextWidget
        text={notice.message}
        allowFontScaling={false}
        style={getTextStyle({ color: 'secondary' }, FONT_SIZES.time * scale)}
      />
    </WidgetFrame>
  );
};
