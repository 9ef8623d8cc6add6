import type { ReactElement } from 'react';
import { View } from 'react-native';

import { enableLocationAccess } from '@/actions/permissions';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/hooks/use-services';
import { selectGpsAccess, useGpsStore } from '@/stores/gps.store';

import { SettingRow } from './SettingRow';

const LABEL = 'Let widgets follow you';

/** The "always" permission, which the system offers only after "when in use". */
export const WidgetPermissionRow = (): ReactElement => {
  const services = useServices();
  const hasForegroundAccess = useGpsStore(selectGpsAccess) === 'available';
  const permission = useGpsStore((state) => state.backgroundPermission);

  if (!hasForegroundAccess) {
    return (
      <SettingRow label={LABEL} hint="Location access is off">
        <TextButton
          label="Turn on"
          accessibleName="Turn on location"
          onPress={() => void enableLocationAccess(services)}
        />
      </SettingRow>
    );
  }

  if (permission.status === 'granted') {
    return (
      <SettingRow label={LABEL}>
        <View className="flex-row items-center gap-1">
          <Icon name="check" size={18} color="accent" />
          <AppText color="secondary">On</AppText>
        </View>
      </SettingRow>
    );
  }

  return (
    <SettingRow label={LABEL} hint="Needs “Always” access">
      <TextButton
        label="Allow"
        accessibleName="Allow widgets to follow you"
        onPress={() => void enableLocationAccess(services, 'background')}
      />
    </SettingRow>
  );
};
