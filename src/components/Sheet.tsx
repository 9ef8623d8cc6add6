import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 240;
const CLOSE_DRAG_DISTANCE = 80;
const TOP_MARGIN = 16;
const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
});

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet over the current screen. A drag down its header closes it. */
export const Sheet = ({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE));
  }, [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
      else offset.set(withTiming(0, SLIDE));
    });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + TOP_MARGIN }]}
      >
        <Animated.View
          style={[
            styles.panel,
            { flexGrow: isFullHeight ? 1 : 0, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="px-gutter pb-3 pt-2">
              <View className="h-1 w-9 self-center rounded-full bg-muted" />
              <View className="mt-1 flex-row items-center gap-3">
                <AppText variant="value" role="heading" className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};
