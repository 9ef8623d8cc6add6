import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: {
    background: 'bg-accent',
    text: 'target-edge',
    icon: 'target-edge',
  },
  secondary: { background: 'bg-surface', text: 'primary', icon: 'accent' },
  plain: { background: '', text: 'primary', icon: 'primary' },
  destructive: { background: 'bg-surface', text: 'error', icon: 'error' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement => {
  const appearance = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-6 py-2 ${appearance.background} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[appearance.icon]} />}
      {!isBusy && icon && <Icon name={icon} color={appearance.icon} />}
      <AppText
        variant="heading"
        color={appearance.text}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};
