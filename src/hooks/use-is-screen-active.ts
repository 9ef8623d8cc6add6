import { useIsFocused } from 'expo-router';

import { selectIsForeground, useDeviceStore } from '@/stores/device.store';

/** True while the calling screen is focused and the app is in the foreground. */
export const useIsScreenActive = (): boolean => {
  const isFocused = useIsFocused();
  const isForeground = useDeviceStore(selectIsForeground);
  return isFocused && isForeground;
};
