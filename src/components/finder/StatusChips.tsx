import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFixAgeMs } from '@/helpers/active-location';
import { formatBearing } from '@/helpers/format-angle';
import { formatAge } from '@/helpers/format-time';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useFinderStore } from '@/stores/finder.store';

import { AppText } from '../AppText';

interface StatusChipProps {
  label: string;
  isReliable: boolean;
  className?: string;
}

const StatusChip = ({
  label,
  isReliable,
  className = '',
}: StatusChipProps): ReactElement => (
  <View
    className={`min-h-7 shrink flex-row items-center justify-center gap-2 rounded-full bg-white/[0.06] px-3 ${className}`}
  >
    <View
      className={`size-[7px] rounded-full ${isReliable ? 'bg-accent' : 'bg-sun'}`}
    />
    <AppText
      variant="chip"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      className="shrink"
    >
      {label}
    </AppText>
  </View>
);

const getLocationChip = ({
  location,
  freshFix,
  nowMs,
}: FinderSky): StatusChipProps => {
  if (location.source === 'saved')
    return { label: 'Saved place', isReliable: true };
  if (freshFix) return { label: 'GPS', isReliable: true };
  return {
    label: `Last fix ${formatAge(getFixAgeMs(location.fix, nowMs))}`,
    isReliable: false,
  };
};

interface StatusChipsProps {
  sky: FinderSky;
}

export const LocationStatusChip = ({ sky }: StatusChipsProps): ReactElement => (
  <StatusChip {...getLocationChip(sky)} />
);

/** Each minimum width fits the longest bearing, so the row does not move as the heading changes. */
const HeadingChip = ({ sky }: StatusChipsProps): ReactElement => {
  const headingDeg = useFinderStore((state) => state.reading?.headingDeg);
  const needsCalibration = useFinderStore((state) => state.needsCalibration);
  const isCompact = useIsCompact();
  const isTrueNorth = sky.declinationDeg !== null;
  const bearing =
    headingDeg === undefined ? '' : `${formatBearing(headingDeg)} · `;
  const reference = isTrueNorth ? 'True' : 'Magnetic';
  return (
    <StatusChip
      label={`${bearing}${reference}${isCompact ? '' : ' north'}`}
      isReliable={isTrueNorth && !needsCalibration}
      className={isCompact ? 'min-w-[138px]' : 'min-w-[172px]'}
    />
  );
};

export const StatusChips = ({ sky }: StatusChipsProps): ReactElement => (
  <View className="flex-row justify-center gap-2">
    <HeadingChip sky={sky} />
    <LocationStatusChip sky={sky} />
  </View>
);
