import { useMemo } from 'react';

import type { TimeFormat } from '@/helpers/format-time';
import { useSettingsStore } from '@/stores/settings.store';

export const useTimeFormat = (timezone: string): TimeFormat => {
  const clock24h = useSettingsStore((state) => state.clock24h);
  return useMemo(() => ({ timezone, clock24h }), [timezone, clock24h]);
};
