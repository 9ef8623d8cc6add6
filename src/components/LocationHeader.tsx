import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';
import type { ActiveLocation } from '@/types/location';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SettingsButton } from './SettingsButton';
import { Touchable } from './Touchable';

const SOURCE_ICONS = { gps: 'crosshairs-gps', saved: 'map-marker' } as const;

interface LocationHeaderProps {
  location: ActiveLocation | null;
  iconColor?: ColorName;
}

/** The location chip and the settings button, shared by Finder, Moon and Sun. */
export const LocationHeader = ({
  location,
  iconColor,
}: LocationHeaderProps): ReactElement => {
  const label = location?.label ?? 'No location';
  return (
    <View className="flex-row items-center justify-between gap-2 px-gutter py-2">
      <Touchable
        aria-label={`Location: ${label}`}
        accessibilityHint="Choose another place"
        onPress={() => router.navigate('/location-picker')}
        className="min-h-touch shrink flex-row items-center gap-1.5 rounded-full bg-white/[0.06] pl-3 pr-2"
      >
        <Icon
          name={location ? SOURCE_ICONS[location.source] : 'map-marker-off'}
          size={17}
          color={location ? 'accent' : 'secondary'}
        />
        <AppText variant="label" numberOfLines={1} className="shrink">
          {label}
        </AppText>
        <Icon name="chevron-down" size={18} color={iconColor} />
      </Touchable>
      <SettingsButton color={iconColor} />
    </View>
  );
};
