import type { ReactElement } from 'react';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers. */
  accessibleName?: string;
  color?: ColorName;
}

export const TextButton = ({
  label,
  onPress,
  accessibleName = label,
  color = 'accent',
}: TextButtonProps): ReactElement => (
  <Touchable
    aria-label={accessibleName}
    onPress={onPress}
    className="min-h-touch min-w-touch items-center justify-center"
  >
    <AppText variant="label" color={color}>
      {label}
    </AppText>
  </Touchable>
);
