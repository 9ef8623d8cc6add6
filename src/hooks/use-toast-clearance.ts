import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { setToastClearance } from '@/actions/toast';
import { useToastStore } from '@/stores/toast.store';

/** While the calling screen is focused, keeps the toast this far above the bottom inset. */
export const useToastClearance = (clearance: number): void => {
  useFocusEffect(
    useCallback(() => {
      setToastClearance(clearance);
      return () => {
        // A closing screen unmounts after the next screen has set its own value.
        if (useToastStore.getState().bottomClearance === clearance) {
          setToastClearance(null);
        }
      };
    }, [clearance]),
  );
};
