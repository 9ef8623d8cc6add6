import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { colors, fontFamilies, MIN_TOUCH_TARGET } from '@/theme';

const FONT_SIZE = 13;
const MAX_FONT_SCALE = 1.3;

const FONT_STYLE = {
  color: colors.primary,
  fontFamily: fontFamilies.medium,

  fontWeight: 'normal',
} as const;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces label for TalkBack. */
  accessibleName?: string;
}

interface SegmentedChoiceProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  minWidth: number;
  /** Fills the rest of its row. */
  canGrow?: boolean;
  isEnabled?: boolean;
}

export const SegmentedChoice = <Value,>({
  label,
  segments,
  value,
  onChange,
  minWidth,
  canGrow = false,
  isEnabled = true,
}: SegmentedChoiceProps<Value>): ReactElement => {
  const { fontScale } = useWindowDimensions();
  // The library's text ignores the system text size on iOS, and follows it without a limit on Android.
  const appliedScale = Platform.OS === 'android' ? fontScale : 1;
  const fontStyle = {
    ...FONT_STYLE,
    fontSize: (FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE)) / appliedScale,
  };

  return (
    <SegmentedControl
      accessibilityLabel={label}
      values={segments.map((segment) => segment.label)}
      // On Android the library uses each test id as the segment's label, and the default is its index.
      testIDS={segments.map(
        (segment) => segment.accessibleName ?? segment.label,
      )}
      selectedIndex={segments.findIndex((segment) => segment.value === value)}
      onChange={({ nativeEvent }) =>
        onChange(segments[nativeEvent.selectedSegmentIndex]!.value)
      }
      enabled={isEnabled}
      appearance="dark"
      backgroundColor={colors.border}
      tintColor={colors.muted}
      fontStyle={fontStyle}
      activeFontStyle={fontStyle}
      sliderStyle={{ borderRadius: 10 }}
      style={{
        width: minWidth,
        flexGrow: canGrow ? 1 : 0,
        height: MIN_TOUCH_TARGET,
        borderRadius: 12,
      }}
    />
  );
};
