import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, hideUndoToast } from '@/actions/toast';
import { useToastStore } from '@/stores/toast.store';
import { GUTTER } from '@/theme';

import { TAB_BAR_HEIGHT } from './TabBar';
import { ToastCard } from './ToastCard';

const TOAST_MARGIN = 12;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER, gap: 8 },
});

export const ToastHost = (): ReactElement | null => {
  const toast = useToastStore((state) => state.toast);
  const undoToast = useToastStore((state) => state.undoToast);
  const clearance = useToastStore((state) => state.bottomClearance);
  const insets = useSafeAreaInsets();

  if (!toast && !undoToast) return null;
  const bottom = insets.bottom + (clearance ?? TAB_BAR_HEIGHT) + TOAST_MARGIN;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom }]}
    >
      {toast && <ToastCard toast={toast} onHide={hideToast} />}
      {undoToast && <ToastCard toast={undoToast} onHide={hideUndoToast} />}
    </KeyboardStickyView>
  );
};
