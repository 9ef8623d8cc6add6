import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

interface SettingRowProps {
  label: string;
  hint?: string;
  /** The control. It moves beneath the label when both do not fit on one line. */
  children: ReactNode;
}

export const SettingRow = ({
  label,
  hint,
  children,
}: SettingRowProps): ReactElement => (
  <View className="py-2">
    <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
      <AppText>{label}</AppText>
      {children}
    </View>
    {hint && (
      <AppText variant="caption" color="secondary" className="pb-1.5">
        {hint}
      </AppText>
    )}
  </View>
);
