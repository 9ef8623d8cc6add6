import { useLayoutEffect, useState } from 'react';

import { useIsScreenActive } from './use-is-screen-active';
import { useServices } from './use-services';

/** Returns the current time, updated on each multiple of intervalMs while the screen is active. */
export const useNow = (intervalMs: number): number => {
  const { clock } = useServices();
  const isScreenActive = useIsScreenActive();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  // A layout effect replaces the stale time before a refocused screen is painted.
  useLayoutEffect(() => {
    if (!isScreenActive) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    const updateNow = (): void => {
      const timeMs = clock.getNowMs();
      setNowMs(timeMs);
      timer = setTimeout(updateNow, intervalMs - (timeMs % intervalMs));
    };
    updateNow();
    return () => clearTimeout(timer);
  }, [clock, intervalMs, isScreenActive]);

  return nowMs;
};
