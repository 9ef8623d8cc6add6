import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MoonPosition } from '@/astronomy';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Icon, type IconName } from '@/components/Icon';
import {
  formatAzimuth,
  formatCompassPoint,
  formatCompassPointName,
  formatDegrees,
} from '@/helpers/format-angle';
import type { HorizonRelation } from '@/helpers/moon-view';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { MAX_DENSE_FONT_SCALE } from '@/theme';

interface TileProps {
  icon: IconName;
  label: string;
  value: string;
  caption: string;
}

const Tile = ({ icon, label, value, caption }: TileProps): ReactElement => (
  <Card
    accessible
    aria-label={`${label}: ${value}, ${caption}`}
    className="flex-1 gap-0.5 pb-3 pl-4 pr-1 pt-3.5"
  >
    <View className="mb-0.5 flex-row items-center gap-1.5">
      <Icon name={icon} size={15} />
      <AppText
        variant="overline"
        color="secondary"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
    <AppText variant="value">{value}</AppText>
    <FittedText
      variant={useIsNarrow() ? 'chip' : 'caption'}
      color="secondary"
      // Inter's tabular figures also widen the hyphen.
      style={{ fontVariant: ['proportional-nums'] }}
    >
      {caption}
    </FittedText>
  </Card>
);

/** "Southeast". A narrow tile abbreviates the hyphenated names. */
const formatDirection = (azimuthDeg: number, isNarrow: boolean): string => {
  const name = formatCompassPointName(azimuthDeg);
  if (isNarrow && name.includes('-')) return formatCompassPoint(azimuthDeg);
  return name.charAt(0).toUpperCase() + name.slice(1);
};

interface PositionTilesProps {
  position: MoonPosition;
  horizonRelation: HorizonRelation;
}

export const PositionTiles = ({
  position,
  horizonRelation,
}: PositionTilesProps): ReactElement => {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row gap-2.5">
      <Tile
        icon="angle-acute"
        label="Altitude"
        value={formatDegrees(position.altitudeDeg, 1)}
        caption={`${horizonRelation} ${isNarrow ? 'horizon' : 'the horizon'}`}
      />
      <Tile
        icon="compass-outline"
        label="Azimuth"
        value={formatAzimuth(position.azimuthDeg, 1)}
        caption={formatDirection(position.azimuthDeg, isNarrow)}
      />
    </View>
  );
};
