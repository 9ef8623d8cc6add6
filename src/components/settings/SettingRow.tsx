import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

interface SettingRowProps {
  label: string;
  hint?: string;
  /** The control. Without a hint, it moves beneath the label when both do not fit on one line. */
  children: ReactNode;
}

export const SettingRow = ({
  label,
  hint,
  children,
}: SettingRowProps): ReactElement => (
  <View className="min-h-[60px] flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2">
    <View className={hint ? 'flex-1 py-1.5' : 'py-1.5'}>
      <AppText>{label}</AppText>
      {hint && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
    {children}
  </View>
);
