import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The height above the bottom inset that the toast must leave free. Null clears the tab bar. */
  bottomClearance: number | null;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  bottomClearance: null,
}));
