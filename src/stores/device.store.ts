import { create } from 'zustand';

interface DeviceState {
  timezone: string;
  /** Null while the app is in the foreground. */
  backgroundStartMs: number | null;
}

export const useDeviceStore = create<DeviceState>(() => ({
  timezone: 'UTC',
  backgroundStartMs: null,
}));

export const selectIsForeground = (state: DeviceState): boolean =>
  state.backgroundStartMs === null;
