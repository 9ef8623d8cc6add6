import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FinderSky } from '@/hooks/use-finder-sky';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { AnimatedPointing } from '@/hooks/use-tracking';
import { useFinderStore } from '@/stores/finder.store';

import { CompassRing } from './CompassRing';
import { LEVEL_BAR_WIDTH, LevelBar } from './LevelBar';

const MIN_DIAL_SIZE = 136;
const MAX_DIAL_SIZE = 380;
const GAP = 14;
/** Clears the index mark and the level's labels, above and below. */
const VERTICAL_PADDING = 22;

interface InstrumentsProps {
  sky: FinderSky;
  pointing: AnimatedPointing;
}

/** The ring and the level, as large as the free space allows. The readout gives their values to screen readers. */
export const Instruments = ({
  sky,
  pointing,
}: InstrumentsProps): ReactElement => {
  const [bounds, handleLayout] = useLayoutSize();
  const isScreenDown = useFinderStore((state) => state.reading?.isScreenDown);
  const maxDialSize = Math.min(
    MAX_DIAL_SIZE,
    (bounds?.width ?? Infinity) - LEVEL_BAR_WIDTH - GAP,
  );
  const dialSize =
    bounds &&
    Math.floor(Math.min(maxDialSize, bounds.height - 2 * VERTICAL_PADDING));

  return (
    <View
      testID="instruments"
      aria-hidden
      onLayout={handleLayout}
      // It takes nearly all free height until the width limits the dial.
      // Yoga ignores flexBasis inside a ScrollView, so minHeight sets the smallest dial.
      style={{
        flexGrow: 100,
        minHeight: MIN_DIAL_SIZE + 2 * VERTICAL_PADDING,
        maxHeight: maxDialSize + 2 * VERTICAL_PADDING,
      }}
    >
      {dialSize !== null && (
        <View
          className="absolute inset-0 flex-row items-center justify-center"
          style={{ gap: GAP, opacity: isScreenDown ? 0.35 : 1 }}
        >
          <CompassRing
            size={dialSize}
            sky={sky}
            headingDeg={pointing.headingDeg}
          />
          <LevelBar height={dialSize} sky={sky} pitchDeg={pointing.pitchDeg} />
        </View>
      )}
    </View>
  );
};
