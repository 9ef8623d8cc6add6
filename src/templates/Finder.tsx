import type { ReactElement } from 'react';

import { LiveFinder } from '@/components/finder/LiveFinder';
import { TargetBackdrop } from '@/components/finder/TargetBackdrop';
import { LocationHeader } from '@/components/LocationHeader';
import { LocationPrompt } from '@/components/LocationPrompt';
import { Screen } from '@/components/Screen';
import { useActiveLocation } from '@/hooks/use-active-location';
import { useFinderStore } from '@/stores/finder.store';

export const Finder = (): ReactElement => {
  const location = useActiveLocation();
  const isOnTarget = useFinderStore((state) => state.isOnTarget);
  if (!location) return <LocationPrompt />;

  return (
    <Screen backdrop={<TargetBackdrop />}>
      <LocationHeader
        location={location}
        iconColor={isOnTarget ? 'target-text' : 'secondary'}
      />
      <LiveFinder location={location} />
    </Screen>
  );
};
