import { type Toast, useToastStore } from '@/stores/toast.store';

export const showToast = (toast: Toast): void => {
  useToastStore.setState({ toast });
};

export const hideToast = (): void => {
  useToastStore.setState({ toast: null });
};

export const setToastClearance = (bottomClearance: number | null): void => {
  useToastStore.setState({ bottomClearance });
};
