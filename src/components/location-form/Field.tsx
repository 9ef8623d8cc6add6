import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface FieldProps {
  label?: string;
  error?: string;
  /** Shown in place of the error while there is none. */
  hint?: string;
  children: ReactNode;
}

/** A control with its label above and its error beneath. The control carries its own accessible name. */
export const Field = ({
  label,
  error,
  hint,
  children,
}: FieldProps): ReactElement => {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className="gap-1.5">
      {label && (
        <AppText variant="label" className="px-1">
          {label}
        </AppText>
      )}
      {children}
      {(error ?? hint) && (
        <AppText
          variant="caption"
          color={error ? 'error' : 'secondary'}
          className="px-1"
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
};
