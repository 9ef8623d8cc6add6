import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '@/actions/toast';
import { useToastStore } from '@/stores/toast.store';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TAB_BAR_HEIGHT } from './TabBar';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 8000;

export const ToastHost = (): ReactElement | null => {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View
      className="absolute inset-x-gutter min-h-[52px] flex-row items-center gap-3 rounded-card bg-border px-4"
      style={{ bottom: insets.bottom + TAB_BAR_HEIGHT + 12 }}
    >
      {isError && <Icon name="alert-circle-outline" color="error" />}
      <AppText className="flex-1 py-3">{message}</AppText>
      {action && (
        <Touchable
          className="min-h-touch min-w-touch items-center justify-center"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="heading" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};
