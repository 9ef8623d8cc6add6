import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on narrow phones, where rows drop their decorative icon to make room for text. */
export const useIsNarrow = (): boolean =>
  useWindowDimensions().width < NARROW_WIDTH;
