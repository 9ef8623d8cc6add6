import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { setPreviewTime } from '@/actions/view';
import { type AltitudeCurve, getCurvePoint } from '@/helpers/altitude-curve';
import { formatClockTime } from '@/helpers/format-time';
import { adjustTimeOfDay, getTimeAtFraction } from '@/helpers/preview-time';
import type { DisplayedTime } from '@/hooks/use-displayed-time';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Interval } from '@/types/time';

import { CurveDrawing } from './CurveDrawing';
import { CurveMarker, MARKER_SIZE } from './CurveMarker';
import { HourAxis } from './HourAxis';

const BODIES = {
  moon: {
    label: 'Moon altitude chart',
    color: 'primary',
    coreColor: 'primary',
  },
  sun: { label: 'Sun altitude chart', color: 'sun', coreColor: 'sun-core' },
} as const;

type CelestialBody = keyof typeof BODIES;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A touch that moves this far horizontally first is a drag; vertically first, a scroll. */
const DRAG_THRESHOLD = 8;

const createDragGesture = (
  body: CelestialBody,
  day: Interval,
  width: number | undefined,
) => {
  const previewTimeAt = ({ x }: { x: number }): void => {
    if (width) setPreviewTime(getTimeAtFraction(day, x / width));
  };
  return Gesture.Pan()
    .withTestId(`${body}-chart-drag`)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onStart(previewTimeAt)
    .onUpdate(previewTimeAt);
};

interface AltitudeChartProps {
  body: CelestialBody;
  curve: AltitudeCurve;
  time: DisplayedTime;
  /** Of the plot, without the hour labels. */
  height: number;
  /** A screen reader speaks it after the time. */
  positionText: string;
  /** Drawn behind the curve. */
  backdrop?: ReactNode;
}

/** The day's altitude curve. Dragging or adjusting it previews a time of that day. */
export const AltitudeChart = ({
  body,
  curve,
  time: { timeMs, day, format, isPreview },
  height,
  positionText,
  backdrop,
}: AltitudeChartProps): ReactElement => {
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width;
  const gesture = useMemo(
    () => createDragGesture(body, day, width),
    [body, day, width],
  );
  const { label, color, coreColor } = BODIES[body];
  const marker = getCurvePoint(curve, timeMs);

  const handleAccessibilityAction = (event: AccessibilityActionEvent): void => {
    const direction = event.nativeEvent.actionName === 'increment' ? 1 : -1;
    setPreviewTime(adjustTimeOfDay(day, timeMs, direction));
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={`${formatClockTime(timeMs, format)}, ${positionText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        className="gap-2 pt-5"
      >
        <View className="pointer-events-none" style={{ height }}>
          {backdrop}
          {width && (
            <>
              <CurveDrawing
                curve={curve}
                width={width}
                height={height}
                color={color}
              />
              <View
                className="absolute inset-y-0"
                style={{ transform: [{ translateX: marker.x * width }] }}
              >
                {isPreview && (
                  <View className="absolute -inset-y-2 w-px bg-accent/60" />
                )}
                <View
                  testID="altitude-marker"
                  style={{
                    transform: [
                      { translateX: -MARKER_SIZE / 2 },
                      { translateY: marker.y * height - MARKER_SIZE / 2 },
                    ],
                  }}
                >
                  <CurveMarker
                    color={color}
                    coreColor={coreColor}
                    isUp={marker.y < curve.horizonY}
                  />
                </View>
              </View>
            </>
          )}
        </View>
        <HourAxis day={day} format={format} />
      </View>
    </GestureDetector>
  );
};
