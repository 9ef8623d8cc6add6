import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';

const STOP_OFFSETS = [0, 0.2, 0.4, 0.6, 0.8, 1];

interface GlowProps {
  size: number;
  color: ColorName;
  /** Opacity at the center. */
  opacity: number;
}

/** A radial glow centered on its parent, which it may overflow. */
export const Glow = ({ size, color, opacity }: GlowProps): ReactElement => {
  const gradientId = useId();
  return (
    <View
      className="pointer-events-none absolute left-1/2 top-1/2"
      style={{ marginLeft: -size / 2, marginTop: -size / 2 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            {STOP_OFFSETS.map((offset) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors[color]}
                stopOpacity={opacity * (1 - offset ** 2) ** 3}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};
