import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, GUTTER } from '@/theme';

import { applyPickerDate, toNativePickerProps } from './picker-value';
import type { DateTimePickerProps } from './types';

const SLIDE_DURATION_MS = 250;
const MAXIMUM_FONT_SCALE = 1.3;

interface SheetButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

const SheetButton = ({ label, isPrimary, onPress }: SheetButtonProps) => (
  <Pressable
    accessibilityRole="button"
    onPress={onPress}
    className={`min-h-[52px] flex-1 items-center justify-center rounded-full active:opacity-70 ${isPrimary ? 'bg-accent' : 'bg-border'}`}
  >
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      className={`font-inter-semibold text-base ${isPrimary ? 'text-background' : 'text-primary'}`}
    >
      {label}
    </Text>
  </Pressable>
);

/** The iOS bottom sheet. Android resolves the .android file of the same name. */
export const DeviceDateTimePicker = (
  props: DateTimePickerProps,
): ReactElement => {
  const { mode, clock24h, onConfirm, onCancel } = props;
  const insets = useSafeAreaInsets();
  // valueMs can follow the clock; the wheels must not move unless the user moves them.
  const [initialProps] = useState(props);
  const [nativeProps] = useState(() => toNativePickerProps(props));
  const [selectedDate, setSelectedDate] = useState(nativeProps.value);
  // UIDatePicker takes its hour cycle from the locale; is24Hour is for Android only.
  const timeLocale = clock24h ? 'en_GB' : 'en_US';

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-black/60" onAccessibilityEscape={onCancel}>
        <Pressable
          testID="picker-backdrop"
          accessible={false}
          className="flex-1"
          onPress={onCancel}
        />
        <Animated.View entering={SlideInDown.duration(SLIDE_DURATION_MS)}>
          <View
            testID="picker-sheet"
            className="rounded-t-card bg-surface pt-6"
            style={{ paddingBottom: Math.max(insets.bottom, GUTTER) }}
          >
            <Text
              accessibilityRole="header"
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
              className="px-gutter font-inter-semibold text-xl text-primary"
            >
              {mode === 'date' ? 'Choose a date' : 'Choose a time'}
            </Text>
            <View className="items-center py-2">
              <NativeDateTimePicker
                {...nativeProps}
                testID="picker-wheels"
                value={selectedDate}
                display="spinner"
                locale={mode === 'time' ? timeLocale : undefined}
                themeVariant="dark"
                textColor={colors.primary}
                onValueChange={(_event, date) => setSelectedDate(date)}
              />
            </View>
            <View className="flex-row gap-3 px-gutter">
              <SheetButton label="Cancel" onPress={onCancel} />
              <SheetButton
                label="Done"
                isPrimary
                onPress={() =>
                  onConfirm(applyPickerDate(initialProps, selectedDate))
                }
              />
            </View>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
};
