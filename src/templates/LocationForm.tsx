import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import {
  addLocation,
  LOCATION_LIMIT_MESSAGE,
  starLocation,
  updateLocation,
} from '@/actions/locations';
import { pickLocation } from '@/actions/view';
import { FormUnavailable } from '@/components/location-form/FormUnavailable';
import { LocationEditor } from '@/components/location-form/LocationEditor';
import { useServices } from '@/hooks/use-services';
import {
  findLocation,
  selectIsAtLimit,
  useLocationsStore,
} from '@/stores/locations.store';
import type { AddPurpose, LocationDetails } from '@/types/location';

/** Edits the location that the `id` parameter names, or adds one when it is absent. */
export const LocationForm = (): ReactElement => {
  const { clock } = useServices();
  const { id, purpose } = useLocalSearchParams<{
    id?: string;
    purpose?: AddPurpose;
  }>();
  // Not a subscription: a save or a deletion must not swap the screen while it closes.
  const { location, isAtLimit } = useMemo(() => {
    const state = useLocationsStore.getState();
    return {
      location: findLocation(state, id) ?? null,
      isAtLimit: selectIsAtLimit(state),
    };
  }, [id]);

  const saveLocation = (details: LocationDetails): boolean => {
    if (location) {
      updateLocation(clock, location.id, details);
      return true;
    }
    const added = addLocation(clock, details);
    if (!added) return false;
    if (purpose === 'default') starLocation(added);
    if (purpose === 'pick') {
      pickLocation({ source: 'saved', locationId: added.id });
    }
    return true;
  };

  if (id && !location) {
    return (
      <FormUnavailable
        title="Place not found"
        message="It may have been deleted."
      />
    );
  }
  if (!location && isAtLimit) {
    return (
      <FormUnavailable
        title="Your list is full"
        message={LOCATION_LIMIT_MESSAGE}
      />
    );
  }
  return <LocationEditor key={id} location={location} onSave={saveLocation} />;
};
