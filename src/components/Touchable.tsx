import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A Pressable with the button role and the app's pressed state. */
export const Touchable = ({
  className = '',
  ...pressableProps
}: PressableProps): ReactElement => (
  <Pressable
    role="button"
    className={`active:opacity-60 ${className}`}
    {...pressableProps}
  />
);
