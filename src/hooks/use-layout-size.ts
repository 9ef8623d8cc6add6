import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is null before its first layout, and the handler for its onLayout. */
export const useLayoutSize = (): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] => {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden tab reports a size of zero.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
};
