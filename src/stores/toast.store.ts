import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface UndoToast extends Toast {
  /** The number of deletions that the action reverts. */
  deletionCount: number;
}

interface ToastState {
  toast: Toast | null;
  /** Separate from toast, so that a later message cannot replace it. */
  undoToast: UndoToast | null;
  /** The height above the bottom inset that the toast must leave free. Null clears the tab bar. */
  bottomClearance: number | null;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  undoToast: null,
  bottomClearance: null,
}));
