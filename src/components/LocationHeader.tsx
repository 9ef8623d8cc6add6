import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getFixAgeMs, isFixFresh } from '@/helpers/active-location';
import { formatAge } from '@/helpers/format-time';
import { MINUTE_MS } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';
import type { ColorName } from '@/theme';
import type { ActiveLocation } from '@/types/location';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SettingsButton } from './SettingsButton';
import { Touchable } from './Touchable';

const describeLocation = (
  location: ActiveLocation | null,
  nowMs: number,
): { label: string; icon: IconName; color: ColorName } => {
  if (!location) {
    return { label: 'No location', icon: 'map-marker-off', color: 'secondary' };
  }
  if (location.source === 'saved') {
    return { label: location.label, icon: 'map-marker', color: 'accent' };
  }
  if (isFixFresh(location.fix, nowMs)) {
    return { label: location.label, icon: 'crosshairs-gps', color: 'accent' };
  }
  const age = formatAge(getFixAgeMs(location.fix, nowMs));
  return { label: `Last fix ${age}`, icon: 'crosshairs', color: 'sun' };
};

interface LocationHeaderProps {
  location: ActiveLocation | null;
  iconColor?: ColorName;
}

/** The location chip and the settings button, shared by Finder, Moon and Sun. */
export const LocationHeader = memo(function LocationHeader({
  location,
  iconColor,
}: LocationHeaderProps): ReactElement {
  const { label, icon, color } = describeLocation(location, useNow(MINUTE_MS));
  return (
    <View className="flex-row items-center justify-between gap-2 px-gutter py-2">
      <Touchable
        aria-label={`Location: ${label}`}
        accessibilityHint="Choose another place"
        onPress={() => router.navigate('/location-picker')}
        className="min-h-touch shrink flex-row items-center gap-1.5 rounded-full bg-white/[0.06] pl-3 pr-2"
      >
        <Icon name={icon} size={17} color={color} />
        <AppText variant="label" numberOfLines={1} className="shrink">
          {label}
        </AppText>
        <Icon name="chevron-down" size={18} color={iconColor} />
      </Touchable>
      <SettingsButton color={iconColor} />
    </View>
  );
});
