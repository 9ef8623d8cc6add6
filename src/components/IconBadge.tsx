import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  color?: ColorName;
}

export const IconBadge = ({
  name,
  color = 'accent',
}: IconBadgeProps): ReactElement => (
  <View className="size-touch items-center justify-center rounded-full bg-white/[0.06]">
    <Icon name={name} size={22} color={color} />
  </View>
);
