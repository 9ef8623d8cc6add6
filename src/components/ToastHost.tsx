import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '@/actions/toast';
import { SECOND_MS } from '@/helpers/time';
import { type Toast, useToastStore } from '@/stores/toast.store';
import { GUTTER } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TAB_BAR_HEIGHT } from './TabBar';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';

export const NOTICE_DURATION_MS = 4 * SECOND_MS;
export const ACTION_DURATION_MS = 10 * SECOND_MS;
/** A screen reader user has to hear the message, then move the focus to the action. */
export const SCREEN_READER_DURATION_MS = 30 * SECOND_MS;

const TOAST_MARGIN = 12;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER },
});

const getDurationMs = async ({ action, isError }: Toast): Promise<number> => {
  if (!action) return isError ? ACTION_DURATION_MS : NOTICE_DURATION_MS;
  return (await AccessibilityInfo.isScreenReaderEnabled())
    ? SCREEN_READER_DURATION_MS
    : ACTION_DURATION_MS;
};

const formatAnnouncement = ({ message, action }: Toast): string =>
  action
    ? `${message} ${action.label} is at the bottom of the screen.`
    : message;

export const ToastHost = (): ReactElement | null => {
  const toast = useToastStore((state) => state.toast);
  const clearance = useToastStore((state) => state.bottomClearance);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(formatAnnouncement(toast));
    const timer = getDurationMs(toast).then((durationMs) =>
      setTimeout(hideToast, durationMs),
    );
    return () => void timer.then(clearTimeout);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const bottom = insets.bottom + (clearance ?? TAB_BAR_HEIGHT) + TOAST_MARGIN;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom }]}
    >
      <View
        testID="toast"
        className={`min-h-[52px] flex-row items-center rounded-card border bg-border pl-4 pr-1 ${isError ? 'border-error/60' : 'border-white/10'}`}
      >
        {isError && !action && (
          <View className="mr-3">
            <Icon name="alert-circle-outline" color="error" />
          </View>
        )}
        <AppText
          variant={isError ? 'caption' : 'body'}
          className="mr-2 flex-1 py-3"
        >
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
        <Touchable
          aria-label="Dismiss"
          onPress={hideToast}
          className="size-touch items-center justify-center"
        >
          <Icon name="close" size={18} />
        </Touchable>
      </View>
    </KeyboardStickyView>
  );
};
