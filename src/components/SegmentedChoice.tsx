import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';

import { colors, fontFamilies, MIN_TOUCH_TARGET } from '@/theme';

const FONT_STYLE = {
  color: colors.primary,
  fontFamily: fontFamilies.medium,
  fontSize: 13,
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
  width: number;
  isEnabled?: boolean;
}

export const SegmentedChoice = <Value,>({
  label,
  segments,
  value,
  onChange,
  width,
  isEnabled = true,
}: SegmentedChoiceProps<Value>): ReactElement => (
  <SegmentedControl
    accessibilityLabel={label}
    values={segments.map((segment) => segment.label)}
    // On Android the library uses each test id as the segment's label, and the default is its index.
    testIDS={segments.map((segment) => segment.accessibleName ?? segment.label)}
    selectedIndex={segments.findIndex((segment) => segment.value === value)}
    onChange={({ nativeEvent }) =>
      onChange(segments[nativeEvent.selectedSegmentIndex]!.value)
    }
    enabled={isEnabled}
    appearance="dark"
    backgroundColor={colors.border}
    tintColor={colors.muted}
    fontStyle={FONT_STYLE}
    activeFontStyle={FONT_STYLE}
    sliderStyle={{ borderRadius: 10 }}
    style={{ width, height: MIN_TOUCH_TARGET, borderRadius: 12 }}
  />
);
