import { isValidTimezone } from '@/helpers/time';
import { useDeviceStore } from '@/stores/device.store';

/** Returns timezone, or the device's when this device does not know that name. */
export const useSupportedTimezone = (timezone: string): string => {
  const deviceTimezone = useDeviceStore((state) => state.timezone);
  return isValidTimezone(timezone) ? timezone : deviceTimezone;
};
