import { useMemo, useSyncExternalStore } from 'react';

import type { TimeFormat } from '@/helpers/format-time';
import {
  getDayOfDate,
  getLocalDate,
  getPreviewLimits,
  type PreviewLimits,
} from '@/helpers/preview-time';
import { SECOND_MS } from '@/helpers/time';
import { useViewStore } from '@/stores/view.store';
import type { Interval } from '@/types/time';

import { useIsScreenActive } from './use-is-screen-active';
import { useNow } from './use-now';
import { useTimeFormat } from './use-time-format';

/** The sky turns 0.02° in this time, and angles are shown to 0.1°. */
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export interface DisplayedTime {
  /** The preview time, or else nowMs. */
  timeMs: number;
  nowMs: number;
  isPreview: boolean;
  /** The local day of timeMs. Its identity changes only with the date or the time zone. */
  day: Interval;
  format: TimeFormat;
  limits: PreviewLimits;
}

const getPreviewTimeMs = (): number | null =>
  useViewStore.getState().previewTimeMs;

const subscribeToNothing = () => (): void => {};

/** An inactive screen unsubscribes, so a drag on one tab does not render the other. */
const usePreviewTimeMs = (): number | null =>
  useSyncExternalStore(
    useIsScreenActive() ? useViewStore.subscribe : subscribeToNothing,
    getPreviewTimeMs,
  );

/** The time that Moon and Sun show. */
export const useDisplayedTime = (timezone: string): DisplayedTime => {
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const previewTimeMs = usePreviewTimeMs();
  const timeMs = previewTimeMs ?? nowMs;
  const date = getLocalDate(timeMs, timezone);

  return {
    timeMs,
    nowMs,
    isPreview: previewTimeMs !== null,
    day: useMemo(() => getDayOfDate(date, timezone), [date, timezone]),
    format: useTimeFormat(timezone),
    limits: useMemo(() => getPreviewLimits(timezone), [timezone]),
  };
};
