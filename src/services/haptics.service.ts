import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './types';

export const deviceHaptics: Haptics = {
  // Every impact accompanies a visible change, so a failure needs no report.
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {}),
};
