import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { getGuidance } from '@/finder/guidance';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { useFinderStore } from '@/stores/finder.store';

import { AppText } from '../AppText';

/** With the moon behind the user, hand tremor alternates "Turn left" and "Turn right". */
const ANNOUNCEMENT_DEBOUNCE_MS = 700;

interface GuidanceTextProps {
  sky: FinderSky;
}

export const GuidanceText = ({ sky }: GuidanceTextProps): ReactElement => {
  const reading = useFinderStore((state) => state.reading);
  const isOnTarget = useFinderStore((state) => state.isOnTarget);
  const isScreenActive = useIsScreenActive();
  const isCompact = useIsCompact();
  const { title, detail } = getGuidance(
    reading,
    isOnTarget,
    sky.moon,
    sky.path,
  );

  const announcement = isScreenActive && reading ? title : null;
  useEffect(() => {
    if (!announcement) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(announcement),
      isOnTarget ? 0 : ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [announcement, isOnTarget]);

  const titleVariant = isCompact ? 'title' : 'display';
  return (
    <View
      className={`grow items-center justify-center ${isCompact ? 'min-h-[54px]' : 'min-h-[76px]'}`}
    >
      <AppText
        role="heading"
        variant={detail === null ? 'value' : titleVariant}
        className="max-w-[300px] text-center"
      >
        {title}
      </AppText>
      {detail !== null && (
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color={isOnTarget ? 'target-text' : 'secondary'}
          className={`text-center ${isCompact ? '' : 'mt-1'}`}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
};
