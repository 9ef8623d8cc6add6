import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatTimezoneName } from '@/helpers/format-timezone';
import { readCoordinates } from '@/helpers/location-form';
import type { LocationFormApi } from '@/hooks/use-location-form';
import { useSupportedTimezone } from '@/hooks/use-supported-timezone';
import { useTimezoneSuggestion } from '@/hooks/use-timezone-suggestion';

interface TimezoneSuggestionProps {
  form: LocationFormApi;
  onAccept: (timezone: string) => void;
}

/** Offers the time zone at the form's coordinates when its offsets differ from those of the chosen one. */
export const TimezoneSuggestion = ({
  form,
  onAccept,
}: TimezoneSuggestionProps): ReactElement | null => {
  const [latitude, longitude, timezone] = useWatch({
    control: form.control,
    name: ['latitude', 'longitude', 'timezone'],
  });
  const suggestion = useTimezoneSuggestion(
    readCoordinates({ latitude, longitude }),
    useSupportedTimezone(timezone),
  );
  if (!suggestion) return null;

  const label = `Use ${formatTimezoneName(suggestion)} time`;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onAccept(suggestion)}
      className="min-h-touch flex-row items-center gap-3 rounded-2xl bg-accent/10 px-4 py-2"
    >
      <Icon name="map-clock-outline" size={22} color="accent" />
      <View className="flex-1">
        <AppText variant="label" color="accent">
          {label}
        </AppText>
        <AppText variant="caption" color="secondary">
          Suggested for this place
        </AppText>
      </View>
    </Touchable>
  );
};
