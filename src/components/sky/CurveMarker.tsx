import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Glow } from '@/components/Glow';
import { type ColorName, colors } from '@/theme';

export const MARKER_SIZE = 16;

interface CurveMarkerProps {
  color: ColorName;
  coreColor: ColorName;
  isUp: boolean;
}

/** A glowing disc above the horizon, and a ring below it. */
export const CurveMarker = memo(function CurveMarker({
  color,
  coreColor,
  isUp,
}: CurveMarkerProps): ReactElement {
  return (
    <View>
      {isUp && <Glow size={MARKER_SIZE * 4} color={color} opacity={0.5} />}
      <View
        className="rounded-full border-2"
        style={{
          width: MARKER_SIZE,
          height: MARKER_SIZE,
          backgroundColor: isUp ? colors[coreColor] : colors.background,
          borderColor: isUp ? colors[coreColor] : colors[color],
        }}
      />
    </View>
  );
});
