import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MoonPosition } from '@/astronomy';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import {
  formatAzimuth,
  formatCompassPointName,
  formatDegrees,
} from '@/helpers/format-angle';
import { useIsCompact } from '@/hooks/use-is-compact';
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
    className="flex-1 gap-0.5 py-3.5 pl-4 pr-0.5"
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
    <AppText
      variant="caption"
      color="secondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      // Inter's tabular figures also widen the hyphen.
      style={{ fontVariant: ['proportional-nums'] }}
    >
      {caption}
    </AppText>
  </Card>
);

const capitalizeText = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

interface PositionTilesProps {
  position: MoonPosition;
  isUp: boolean;
}

export const PositionTiles = ({
  position,
  isUp,
}: PositionTilesProps): ReactElement => {
  const horizonText = useIsCompact() ? 'horizon' : 'the horizon';
  return (
    <View className="flex-row gap-2.5">
      <Tile
        icon="angle-acute"
        label="Altitude"
        value={formatDegrees(position.altitudeDeg, 1)}
        caption={`${isUp ? 'Above' : 'Below'} ${horizonText}`}
      />
      <Tile
        icon="compass-outline"
        label="Azimuth"
        value={formatAzimuth(position.azimuthDeg, 1)}
        caption={capitalizeText(formatCompassPointName(position.azimuthDeg))}
      />
    </View>
  );
};
