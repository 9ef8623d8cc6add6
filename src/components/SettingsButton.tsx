import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme';

import { IconButton } from './IconButton';

interface SettingsButtonProps {
  color?: ColorName;
}

export const SettingsButton = ({
  color,
}: SettingsButtonProps): ReactElement => (
  <IconButton
    icon="cog-outline"
    label="Settings"
    color={color}
    onPress={() => router.navigate('/settings')}
  />
);
