import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));
