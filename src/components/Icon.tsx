import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { type ColorName, colors } from '@/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export const Icon = ({
  name,
  size = 20,
  color = 'secondary',
}: IconProps): ReactElement => (
  <MaterialCommunityIcons
    name={name}
    size={size}
    color={colors[color]}
    aria-hidden
  />
);
