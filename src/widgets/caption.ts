import { formatAge } from '@/helpers/format-time';
import { DAY_MS } from '@/helpers/time';

import type { WidgetLocation } from './location';
import type { WidgetCaption } from './model';

export const buildCaption = (
  { label, shortLabel }: WidgetLocation,
  snapshotAgeMs: number,
): WidgetCaption => ({
  locationLabel: label,
  shortLocationLabel: shortLabel,
  ...(snapshotAgeMs > DAY_MS && {
    ageText: `Updated ${formatAge(snapshotAgeMs)}`,
    shortAgeText: `${Math.floor(snapshotAgeMs / DAY_MS)}d old`,
  }),
});

/** Joins the sentences, then the location and the snapshot's age. */
export const buildAccessibilityLabel = (
  sentences: string[],
  { locationLabel, ageText }: WidgetCaption,
): string => [...sentences, locationLabel, ageText].filter(Boolean).join('. ');

/** One line has room for either detail or the snapshot's age. */
export const buildInlineText = (
  text: string,
  detail: string,
  { shortAgeText }: WidgetCaption,
): string =>
  [text, shortAgeText ? `data ${shortAgeText}` : detail]
    .filter(Boolean)
    .join(' · ');
