import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MoonPosition } from '@/astronomy';

import { MoonDisc } from '../MoonDisc';

const PADDING = 2;

interface MoonMarkerProps {
  size: number;
  moon: MoonPosition;
}

/** The outline keeps a new moon visible. Below the horizon the disc is dim and the outline dashed. */
export const MoonMarker = ({ size, moon }: MoonMarkerProps): ReactElement => (
  <View
    className={`items-center justify-center rounded-full border bg-background ${moon.isUp ? 'border-solid border-accent/60' : 'border-dashed border-secondary'}`}
    style={{ width: size, height: size }}
  >
    <View style={{ opacity: moon.isUp ? 1 : 0.5 }}>
      <MoonDisc size={size - 2 * PADDING - 2} appearance={moon} />
    </View>
  </View>
);
