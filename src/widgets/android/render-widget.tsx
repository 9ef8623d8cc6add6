import type { ReactElement } from 'react';

import type { WidgetEntry } from '../model';
import { computeLayout, type WidgetSize } from './layout';
import { MoonWidget } from './MoonWidget';
import { NoticeWidget } from './NoticeWidget';
import { SunWidget } from './SunWidget';

/** The provider names in app.json. Renaming one removes its widgets from the home screen. */
export const ANDROID_WIDGET_NAMES = [
  'MoonSmall',
  'MoonMedium',
  'SunSmall',
  'SunMedium',
] as const;

export const renderAndroidWidget = (
  { content, notice }: WidgetEntry,
  { widgetName, ...size }: WidgetSize & { widgetName: string },
): ReactElement => {
  const subject = widgetName.startsWith('Moon') ? 'moon' : 'sun';
  const layout = computeLayout(size);
  if (!content) {
    return <NoticeWidget subject={subject} notice={notice!} layout={layout} />;
  }
  const Widget = subject === 'moon' ? MoonWidget : SunWidget;
  return <Widget content={content} layout={layout} />;
};
