import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFixAgeMs } from '@/helpers/active-location';
import { formatBearing } from '@/helpers/format-angle';
import { formatAge } from '@/helpers/format-time';
import type { FinderSky } from '@/hooks/use-finder-sky';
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
    className={`min-h-7 flex-row items-center justify-center gap-2 rounded-full bg-white/[0.06] px-3 ${className}`}
  >
    <View
      className={`size-[7px] rounded-full ${isReliable ? 'bg-accent' : 'bg-sun'}`}
    />
    <AppText variant="chip">{label}</AppText>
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

export const HeadingChip = ({ sky }: StatusChipsProps): ReactElement => {
  const headingDeg = useFinderStore((state) => state.reading?.headingDeg);
  const needsCalibration = useFinderStore((state) => state.needsCalibration);
  const isTrueNorth = sky.declinationDeg !== null;
  const reference = isTrueNorth ? 'True north' : 'Magnetic north';
  return (
    <StatusChip
      label={
        headingDeg === undefined
          ? reference
          : `${formatBearing(headingDeg)} · ${reference}`
      }
      isReliable={isTrueNorth && !needsCalibration}
      // The width of the longest bearing, so that the row does not move as the heading changes.
      className={isTrueNorth ? 'min-w-[172px]' : 'min-w-[200px]'}
    />
  );
};
