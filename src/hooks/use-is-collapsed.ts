import { useIsFocused } from 'expo-router';
import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

/** Returns whether the navigator has hidden a view by collapsing it to zero height, and the ref for that view. */
export const useIsCollapsed = (): [boolean, RefObject<View | null>] => {
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);

  useLayoutEffect(() => {
    setIsCollapsed(!isFocused && viewRef.current?.offsetHeight === 0);
  }, [isFocused]);

  return [isCollapsed, viewRef];
};
