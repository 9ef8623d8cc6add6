import {
  type Toast,
  type UndoToast,
  useToastStore,
} from '@/stores/toast.store';

export const showToast = (toast: Toast): void => {
  useToastStore.setState({ toast });
};

export const hideToast = (): void => {
  useToastStore.setState({ toast: null });
};

export const showUndoToast = (undoToast: UndoToast): void => {
  useToastStore.setState({ undoToast });
};

export const hideUndoToast = (): void => {
  useToastStore.setState({ undoToast: null });
};

export const setToastClearance = (bottomClearance: number | null): void => {
  useToastStore.setState({ bottomClearance });
};
