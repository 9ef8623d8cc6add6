import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { parseCoordinatePair } from '@/helpers/coordinates';
import {
  createLocationFormSchema,
  createLocationFormValues,
  type LocationFormValues,
  toCoordinateInput,
} from '@/helpers/location-form';
import { useDeviceStore } from '@/stores/device.store';
import { useLocationsStore } from '@/stores/locations.store';
import type { Coordinates } from '@/types/geography';
import type { LocationDetails, SavedLocation } from '@/types/location';

export type LocationFormApi = UseFormReturn<
  LocationFormValues,
  unknown,
  LocationDetails
>;

/** location is null for a new location. */
export const useLocationForm = (
  location: SavedLocation | null,
): LocationFormApi => {
  const savedLocations = useLocationsStore((state) => state.savedLocations);
  const deviceTimezone = useDeviceStore((state) => state.timezone);
  const resolver = useMemo(() => {
    const others = savedLocations.filter(({ id }) => id !== location?.id);
    // Metro resolves valibotResolver to CommonJS, which would bundle a second copy of valibot.
    return standardSchemaResolver<LocationFormValues, unknown, LocationDetails>(
      createLocationFormSchema(others.map(({ name }) => name)),
    );
  }, [location, savedLocations]);

  return useForm({
    resolver,
    defaultValues: createLocationFormValues(location, deviceTimezone),
  });
};

export const fillCoordinates = (
  form: LocationFormApi,
  { latitude, longitude }: Coordinates,
): void => {
  const options = { shouldDirty: true };
  form.setValue('latitude', toCoordinateInput(latitude), options);
  form.setValue('longitude', toCoordinateInput(longitude), options);
  void form.trigger(['latitude', 'longitude']);
};

/** Fills both coordinate fields when text is a pair, and returns whether it was one. */
export const fillCoordinatePair = (
  form: LocationFormApi,
  text: string,
): boolean => {
  const pair = parseCoordinatePair(text);
  if (pair) fillCoordinates(form, pair);
  return pair !== null;
};
