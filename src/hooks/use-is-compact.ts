import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on short phones, where screens use smaller drawings and gaps. */
export const useIsCompact = (): boolean =>
  useWindowDimensions().height < COMPACT_HEIGHT;
