import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { SECOND_MS } from '@/helpers/time';
import type { Toast } from '@/stores/toast.store';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { Touchable } from './Touchable';

export const NOTICE_DURATION_MS = 4 * SECOND_MS;
export const ACTION_DURATION_MS = 10 * SECOND_MS;
/** A screen reader user has to hear the message, then move the focus to the action. */
export const SCREEN_READER_DURATION_MS = 30 * SECOND_MS;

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

interface ToastCardProps {
  toast: Toast;
  onHide: () => void;
}

export const ToastCard = ({ toast, onHide }: ToastCardProps): ReactElement => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(formatAnnouncement(toast));
    const timer = getDurationMs(toast).then((durationMs) =>
      setTimeout(onHide, durationMs),
    );
    return () => void timer.then(clearTimeout);
  }, [onHide, toast]);

  const { message, isError, action } = toast;
  return (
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
        variant={isError || action ? 'caption' : 'body'}
        className="mr-2 flex-1 py-3"
      >
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
      <Touchable
        aria-label="Dismiss"
        onPress={onHide}
        className="size-touch items-center justify-center"
      >
        <Icon name="close" size={18} />
      </Touchable>
    </View>
  );
};
