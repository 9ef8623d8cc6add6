import type { ReactElement } from 'react';

import { LocationHeader } from '@/components/LocationHeader';
import { LocationPrompt } from '@/components/LocationPrompt';
import { Screen } from '@/components/Screen';
import { useActiveLocation } from '@/hooks/use-active-location';

export const Sun = (): ReactElement => {
  const location = useActiveLocation();
  if (!location) return <LocationPrompt />;
  return (
    <Screen>
      <LocationHeader location={location} />
    </Screen>
  );
};
