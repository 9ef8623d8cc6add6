import type { Services } from '@/services/types';
import type { ActiveLocation } from '@/types/location';
import { isWidgetLink } from '@/widgets/links';
import {
  createWidgetSnapshot,
  type SnapshotSettings,
} from '@/widgets/snapshot';

import { showToast } from './toast';
import { resetView } from './view';

/** A null location clears the snapshot. */
export const publishWidgetSnapshot = async (
  { clock, widgetPublisher }: Pick<Services, 'clock' | 'widgetPublisher'>,
  location: ActiveLocation | null,
  settings: SnapshotSettings,
): Promise<void> => {
  const snapshot =
    location && createWidgetSnapshot(location, settings, clock.getNowMs());
  try {
    await widgetPublisher.publish(snapshot && JSON.stringify(snapshot));
  } catch {
    showToast({
      message:
        'Couldn’t update your widgets. Moonvane will try again the next time you open it.',
      isError: true,
    });
  }
};

/** Makes the tab that a widget opens show what the widget shows. The router then opens the returned path. */
export const handleSystemLink = ({ path }: { path: string }): string => {
  if (isWidgetLink(path)) resetView();
  return path;
};
