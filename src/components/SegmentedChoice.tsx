import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { colors, fontFamilies, MIN_TOUCH_TARGET } from '@/theme';

const FONT_SIZE = 13;
const MAX_FONT_SCALE = 1.3;

const FONT_STYLE = {
  color: colors.primary,
  // The iOS control calls UIFont's fontWithName, which needs the PostScript name and ignores expo-font's alias.
  fontFamily: Platform.OS === 'ios' ? 'Inter-Medium' : fontFamilies.medium,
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
  /** Widens with the text size, and fills the rest of its row. */
  canGrow?: boolean;
}

export const SegmentedChoice = <Value,>({
  label,
  segments,
  value,
  onChange,
  minWidth,
  canGrow = false,
}: SegmentedChoiceProps<Value>): ReactElement => {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  // The library's text ignores the system text size on iOS, and follows it without a limit on Android.
  const appliedScale = Platform.OS === 'android' ? fontScale : 1;
  const fontStyle = {
    ...FONT_STYLE,
    fontSize: (FONT_SIZE * textScale) / appliedScale,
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
      appearance="dark"
      backgroundColor={colors.border}
      tintColor={colors.muted}
      fontStyle={fontStyle}
      activeFontStyle={fontStyle}
      sliderStyle={{ borderRadius: 10 }}
      style={{
        width: canGrow ? minWidth * textScale : minWidth,
        maxWidth: '100%',
        flexGrow: canGrow ? 1 : 0,
        height: MIN_TOUCH_TARGET,
        borderRadius: 12,
      }}
    />
  );
};
