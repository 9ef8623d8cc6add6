import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { formatTimezoneNote } from '@/helpers/time-labels';
import { useDeviceStore } from '@/stores/device.store';

interface TimezoneNoteProps {
  timeMs: number;
  timezone: string;
}

/** Names timezone when it is not the device's. */
export const TimezoneNote = ({
  timeMs,
  timezone,
}: TimezoneNoteProps): ReactElement | null => {
  const deviceTimezone = useDeviceStore((state) => state.timezone);
  if (timezone === deviceTimezone) return null;
  return (
    <View className="mt-2 flex-row items-center justify-center gap-1.5">
      <Icon name="earth" size={14} />
      <AppText variant="caption" color="secondary" className="shrink">
        {formatTimezoneNote(timeMs, timezone)}
      </AppText>
    </View>
  );
};
