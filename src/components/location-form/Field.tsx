import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface FieldProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error beneath. The control carries its own accessible name. */
export const Field = ({ label, error, children }: FieldProps): ReactElement => {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className="gap-1.5">
      {label && (
        <AppText variant="label" className="px-1" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <AppText variant="caption" color="error" className="px-1">
          {error}
        </AppText>
      )}
    </View>
  );
};
