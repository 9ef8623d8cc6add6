import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes the calling screen. A double tap does not also close the screen beneath. */
export const useCloseScreen = (): (() => void) => {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
};
