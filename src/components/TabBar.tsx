import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useFinderStore } from '@/stores/finder.store';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const TAB_BAR_HEIGHT = 54;

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Finder', icon: 'compass-outline' },
  { routeName: 'moon', label: 'Moon', icon: 'moon-waning-crescent' },
  { routeName: 'sun', label: 'Sun', icon: 'white-balance-sunny' },
  { routeName: 'locations', label: 'Locations', icon: 'map-marker-outline' },
];

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const isOnTarget = useFinderStore((finder) => finder.isOnTarget);
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      // iOS derives no trait from the tablist and tab roles.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      // Flattening would move the tabs out of the view that has the role.
      collapsable={false}
      className={`flex-row border-t border-white/[0.07] ${isOnTarget ? 'bg-target-edge' : 'bg-bar'}`}
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="flex-1 items-center justify-center gap-0.5"
            style={{ height: TAB_BAR_HEIGHT }}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText variant="chip" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
