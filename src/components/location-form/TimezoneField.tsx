import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatClockTime } from '@/helpers/format-time';
import { formatTimezoneName } from '@/helpers/format-timezone';
import { MINUTE_MS } from '@/helpers/time';
import type { LocationFormApi } from '@/hooks/use-location-form';
import { useNow } from '@/hooks/use-now';
import { useSupportedTimezone } from '@/hooks/use-supported-timezone';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useDeviceStore } from '@/stores/device.store';

import { Field } from './Field';

interface TimezoneFieldProps {
  form: LocationFormApi;
  onOpenList: () => void;
}

export const TimezoneField = ({
  form,
  onOpenList,
}: TimezoneFieldProps): ReactElement => {
  const nowMs = useNow(MINUTE_MS);
  const deviceTimezone = useDeviceStore((state) => state.timezone);
  const timezone = useSupportedTimezone(
    useWatch({ control: form.control, name: 'timezone' }),
  );

  const name = formatTimezoneName(timezone);
  const localTime = formatClockTime(nowMs, useTimeFormat(timezone));
  const note =
    timezone === deviceTimezone ? `${localTime} · this phone` : localTime;

  return (
    <Field label="Time zone">
      <Touchable
        aria-label={`Time zone: ${name}`}
        onPress={onOpenList}
        className="min-h-[54px] flex-row items-center gap-2 rounded-2xl bg-surface py-2 pl-4 pr-3"
      >
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText>{name}</AppText>
          <AppText variant="caption" color="secondary">
            {note}
          </AppText>
        </View>
        <Icon name="chevron-right" size={22} />
      </Touchable>
    </Field>
  );
};
