import type { ReactElement, ReactNode } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
} from 'react-native-android-widget';

import { CARD_RADIUS, type ColorName, colors } from '@/theme';

import { WIDGET_LINKS, type WidgetSubject } from '../links';
import type { WidgetLayout } from './layout';

export const FILL_STYLE = {
  width: 'match_parent',
  height: 'match_parent',
} as const;

interface WidgetFrameProps {
  subject: WidgetSubject;
  layout: WidgetLayout;
  accessibilityLabel: string;
  tint: ColorName;
  /** An SVG document of the widget's size, drawn behind the children. */
  backdropSvg?: string;
  children: ReactNode;
}

/** The card that opens its subject's tab. It lays out the children in a padded column. */
export const WidgetFrame = ({
  subject,
  layout,
  accessibilityLabel,
  tint,
  backdropSvg,
  children,
}: WidgetFrameProps): ReactElement => (
  <OverlapWidget
    clickAction="OPEN_URI"
    clickActionData={{ uri: WIDGET_LINKS[subject] }}
    accessibilityLabel={accessibilityLabel}
    style={{
      ...FILL_STYLE,
      borderRadius: CARD_RADIUS,
      backgroundGradient: {
        from: colors[tint],
        to: colors.background,
        orientation: 'TOP_BOTTOM',
      },
    }}
  >
    {backdropSvg && <SvgWidget svg={backdropSvg} style={FILL_STYLE} />}
    <FlexWidget style={{ ...FILL_STYLE, padding: layout.padding }}>
      {children}
    </FlexWidget>
  </OverlapWidget>
);
