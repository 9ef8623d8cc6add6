import type { ReactElement } from 'react';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
}: IconButtonProps): ReactElement => (
  <Touchable
    aria-label={label}
    onPress={onPress}
    className="size-touch items-center justify-center rounded-full bg-white/[0.06]"
  >
    <Icon name={icon} size={22} color={color} />
  </Touchable>
);
