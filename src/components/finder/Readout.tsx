import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTiltDirection, getTurnDirection } from '@/finder/guidance';
import { formatBearing, formatDegrees } from '@/helpers/format-angle';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useFinderStore } from '@/stores/finder.store';

import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface Delta {
  icon: IconName;
  text: string;
}

const PENDING_DELTA: Delta = { icon: 'dots-horizontal', text: 'Waiting' };

const describeDelta = (
  deltaDeg: number,
  direction: 'left' | 'right' | 'up' | 'down',
  isAligned: boolean,
): Delta => ({
  icon: isAligned ? 'check' : `arrow-${direction}`,
  text:
    deltaDeg === 0 ? '0°' : `${formatDegrees(Math.abs(deltaDeg))} ${direction}`,
});

interface ReadoutColumnProps {
  label: string;
  delta: Delta;
  caption: string;
}

const ReadoutColumn = ({
  label,
  delta,
  caption,
}: ReadoutColumnProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <View className={`flex-1 ${isCompact ? '' : 'gap-0.5'}`}>
      <AppText variant="overline" color="secondary">
        {label}
      </AppText>
      <View className="flex-row items-center gap-1.5">
        <Icon name={delta.icon} size={isCompact ? 16 : 20} color="accent" />
        <FittedText
          variant={isCompact ? 'heading' : 'value'}
          className="shrink"
        >
          {delta.text}
        </FittedText>
      </View>
      <FittedText variant={isCompact ? 'chip' : 'caption'} color="secondary">
        {caption}
      </FittedText>
    </View>
  );
};

interface ReadoutProps {
  sky: FinderSky;
}

export const Readout = ({ sky: { moon } }: ReadoutProps): ReactElement => {
  const reading = useFinderStore((state) => state.reading);
  const isOnTarget = useFinderStore((state) => state.isOnTarget);
  const isCompact = useIsCompact();

  const captionPrefix = isCompact ? 'Moon' : 'Moon at';
  const columns: ReadoutColumnProps[] = [
    {
      label: 'Azimuth',
      caption: `${captionPrefix} ${formatBearing(moon.azimuthDeg)}`,
      delta: reading
        ? describeDelta(
            reading.azimuthDeltaDeg,
            getTurnDirection(reading.azimuthDeltaDeg),
            reading.isAzimuthAligned,
          )
        : PENDING_DELTA,
    },
    {
      label: 'Altitude',
      caption: `${captionPrefix} ${formatDegrees(moon.altitudeDeg)}`,
      delta: reading
        ? describeDelta(
            reading.altitudeDeltaDeg,
            getTiltDirection(reading.altitudeDeltaDeg),
            reading.isAltitudeAligned,
          )
        : PENDING_DELTA,
    },
  ];

  return (
    <Touchable
      aria-label={columns
        .map(
          ({ label, delta, caption }) => `${label}: ${delta.text}. ${caption}.`,
        )
        .join(' ')}
      accessibilityHint="Opens the moon’s details"
      onPress={() => router.navigate('/moon')}
      className={`flex-row items-center gap-2 rounded-card pl-4 pr-2 ${isCompact ? 'py-2' : 'py-4'} ${isOnTarget ? 'bg-target-edge' : 'bg-surface'}`}
    >
      {columns.map((column) => (
        <ReadoutColumn key={column.label} {...column} />
      ))}
      <View className={`absolute right-2 ${isCompact ? 'top-2' : ''}`}>
        <Icon name="chevron-right" />
      </View>
    </Touchable>
  );
};
