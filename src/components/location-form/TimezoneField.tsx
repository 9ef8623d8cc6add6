import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatClockTime } from '@/helpers/format-time';
import { formatTimezoneName } from '@/helpers/format-timezone';
import { readCoordinates } from '@/helpers/location-form';
import { MINUTE_MS } from '@/helpers/time';
import type { LocationFormApi } from '@/hooks/use-location-form';
import { useNow } from '@/hooks/use-now';
import { useSupportedTimezone } from '@/hooks/use-supported-timezone';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useTimezoneSuggestion } from '@/hooks/use-timezone-suggestion';
import { useDeviceStore } from '@/stores/device.store';

import { Field } from './Field';

interface TimezoneFieldProps {
  form: LocationFormApi;
  onOpenList: () => void;
  onChange: (timezone: string) => void;
}

export const TimezoneField = ({
  form,
  onOpenList,
  onChange,
}: TimezoneFieldProps): ReactElement => {
  const nowMs = useNow(MINUTE_MS);
  const deviceTimezone = useDeviceStore((state) => state.timezone);
  const [latitude, longitude, formTimezone] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude', 'timezone'],
  });
  const timezone = useSupportedTimezone(formTimezone);
  const suggestion = useTimezoneSuggestion(
    readCoordinates({ latitude, longitude }),
    timezone,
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
      {suggestion && (
        <Touchable
          aria-label={`Use ${formatTimezoneName(suggestion)} time`}
          onPress={() => onChange(suggestion)}
          className="min-h-touch flex-row items-center gap-3 rounded-2xl bg-accent/10 px-4 py-2.5"
        >
          <Icon name="map-clock-outline" size={22} color="accent" />
          <View className="flex-1">
            <AppText variant="label" color="accent">
              Use {formatTimezoneName(suggestion)} time
            </AppText>
            <AppText variant="caption" color="secondary">
              These coordinates seem to be in that zone.
            </AppText>
          </View>
        </Touchable>
      )}
    </Field>
  );
};
