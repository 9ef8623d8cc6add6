import type { ReactElement } from 'react';

import { setDefaultLocation } from '@/actions/settings';
import { LocationSheet } from '@/components/locations/LocationSheet';
import {
  useDefaultLocation,
  useStarredLocationId,
} from '@/hooks/use-default-location';

export const DefaultLocationPicker = (): ReactElement => {
  const defaultLocation = useDefaultLocation();
  const isGpsSource = useStarredLocationId() === null;
  return (
    <LocationSheet
      title="Default place"
      hint={
        isGpsSource
          ? 'The app and widgets use it when GPS is unavailable.'
          : 'The app and widgets use this place.'
      }
      selectedId={defaultLocation?.id ?? null}
      onSelect={setDefaultLocation}
      addPurpose="default"
    />
  );
};
