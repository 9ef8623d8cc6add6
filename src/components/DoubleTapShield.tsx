import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its screen for a moment after the screen above closes, and absorbs the second tap of a double tap. */
export const DoubleTapShield = (): ReactElement | null => {
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(false);
  if (!isFocused && !isActive) setIsActive(true);

  useEffect(() => {
    if (!isFocused || !isActive) return undefined;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, isFocused]);

  return isActive ? (
    <View collapsable={false} className="absolute inset-0" />
  ) : null;
};
