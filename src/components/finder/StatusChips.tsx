import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatBearing } from '@/helpers/format-angle';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useFinderStore } from '@/stores/finder.store';
import { selectIsLocating, useGpsStore } from '@/stores/gps.store';

import { FittedText } from '../FittedText';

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
    <FittedText variant="chip" className="shrink">
      {label}
    </FittedText>
  </View>
);

interface StatusChipsProps {
  sky: FinderSky;
}

const SourceChip = ({ sky }: StatusChipsProps): ReactElement => {
  const isLocating = useGpsStore(selectIsLocating);
  if (sky.location.source === 'saved')
    return <StatusChip label="Saved place" isReliable />;
  if (sky.freshFix) return <StatusChip label="GPS" isReliable />;
  return (
    <StatusChip
      label={isLocating ? 'Locating…' : 'No GPS'}
      isReliable={false}
    />
  );
};

/** Each minimum width fits the longest bearing, so the row does not move as the heading changes. */
const HeadingChip = ({ sky }: StatusChipsProps): ReactElement => {
  const headingDeg = useFinderStore((state) => state.reading?.headingDeg);
  const needsCalibration = useFinderStore((state) => state.needsCalibration);
  const isNarrow = useIsNarrow();
  const isTrueNorth = sky.declinationDeg !== null;
  const bearing =
    headingDeg === undefined ? '' : `${formatBearing(headingDeg)} · `;
  const reference = isTrueNorth ? 'True' : 'Magnetic';
  return (
    <StatusChip
      label={`${bearing}${reference}${isNarrow && bearing ? '' : ' north'}`}
      isReliable={isTrueNorth && !needsCalibration}
      className={isNarrow ? 'min-w-[138px]' : 'min-w-[172px]'}
    />
  );
};

export const StatusChips = ({ sky }: StatusChipsProps): ReactElement => (
  <View className="flex-row justify-center gap-2">
    <HeadingChip sky={sky} />
    <SourceChip sky={sky} />
  </View>
);
