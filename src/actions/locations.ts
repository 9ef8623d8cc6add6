import { randomUUID } from 'expo-crypto';

import { foldCase } from '@/helpers/normalize-text';
import type { Clock } from '@/services/types';
import { selectGpsAccess, useGpsStore } from '@/stores/gps.store';
import { selectIsAtLimit, useLocationsStore } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useToastStore } from '@/stores/toast.store';
import { useViewStore } from '@/stores/view.store';
import type { LocationDetails, SavedLocation } from '@/types/location';

import {
  clearMissingDefaultLocation,
  selectGpsSource,
  selectSavedSource,
} from './settings';
import { hideToast, showToast, showUndoToast } from './toast';
import { pickLocation } from './view';

export const LOCATION_LIMIT_MESSAGE =
  'You can save up to 1,000 places. Delete one to add another.';

const getSavedLocations = (): SavedLocation[] =>
  useLocationsStore.getState().savedLocations;

const setSavedLocations = (savedLocations: SavedLocation[]): void => {
  useLocationsStore.setState({ savedLocations });
};

const getTimestamp = (clock: Clock): string =>
  new Date(clock.getNowMs()).toISOString();

const isGpsAvailable = (): boolean =>
  selectGpsAccess(useGpsStore.getState()) === 'available';

export const starGps = (): void => {
  selectGpsSource();
  showToast({
    message: isGpsAvailable()
      ? 'The app and widgets now use GPS.'
      : 'The app and widgets will use GPS once location is on.',
  });
};

export const starLocation = ({ id, name }: SavedLocation): void => {
  selectSavedSource(id);
  showToast({ message: `The app and widgets now use ${name}.` });
};

/**
 * Returns null at the limit of saved locations.
 * The first location gets the star when GPS is unavailable, since nothing else can be shown.
 */
export const addLocation = (
  clock: Clock,
  details: LocationDetails,
): SavedLocation | null => {
  if (selectIsAtLimit(useLocationsStore.getState())) {
    showToast({ message: LOCATION_LIMIT_MESSAGE, isError: true });
    return null;
  }
  const timestamp = getTimestamp(clock);
  const location = {
    id: randomUUID(),
    ...details,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  // A default without any location means that the stored list could not be read.
  const isFirst =
    getSavedLocations().length === 0 &&
    useSettingsStore.getState().defaultLocationId === null;
  setSavedLocations([...getSavedLocations(), location]);

  if (isFirst && !isGpsAvailable()) {
    starLocation(location);
  } else {
    showToast({ message: `Added ${location.name}.` });
  }
  return location;
};

export const updateLocation = (
  clock: Clock,
  locationId: string,
  details: LocationDetails,
): void => {
  setSavedLocations(
    getSavedLocations().map((location) =>
      location.id === locationId
        ? { ...location, ...details, updatedAt: getTimestamp(clock) }
        : location,
    ),
  );
  showToast({ message: `Updated ${details.name}.` });
};

/** Returns false, and shows the reason, when a location saved since the deletion has its name or filled the list. */
const restoreLocation = (location: SavedLocation, index: number): boolean => {
  const savedLocations = [...getSavedLocations()];
  const foldedName = foldCase(location.name);
  const isNameTaken = savedLocations.some(
    ({ name }) => foldCase(name) === foldedName,
  );
  if (isNameTaken || selectIsAtLimit({ savedLocations })) {
    showToast({
      message: `Couldn’t restore ${location.name}: ${isNameTaken ? 'another place has that name' : 'your list is full'}.`,
      isError: true,
    });
    return false;
  }
  savedLocations.splice(index, 0, location);
  setSavedLocations(savedLocations);
  return true;
};

/** While an earlier Undo is still shown, the new one reverts those deletions too, latest first. */
const offerUndo = (message: string, undoDeletion: () => void): void => {
  const { toast, undoToast: previous } = useToastStore.getState();
  const deletionCount = (previous?.deletionCount ?? 0) + 1;
  // A notice such as "Added Home." may describe the deleted location.
  if (!toast?.isError) hideToast();
  showUndoToast({
    message: previous ? `Deleted ${deletionCount} places.` : message,
    deletionCount,
    action: {
      label: 'Undo',
      onPress: () => {
        undoDeletion();
        previous?.action?.onPress();
      },
    },
  });
};

/** Shows a toast whose Undo restores the location at its index, with its star and its pick. */
export const deleteLocation = (locationId: string): void => {
  const index = getSavedLocations().findIndex(({ id }) => id === locationId);
  const location = getSavedLocations()[index];
  if (!location) return;
  const { locationSource, defaultLocationId } = useSettingsStore.getState();
  const { pickedLocation } = useViewStore.getState();
  const wasDefault = defaultLocationId === locationId;
  const wasPicked =
    pickedLocation?.source === 'saved' &&
    pickedLocation.locationId === locationId;

  setSavedLocations(getSavedLocations().filter(({ id }) => id !== locationId));
  if (wasDefault) clearMissingDefaultLocation();
  if (wasPicked) pickLocation(null);

  const hadStar = wasDefault && locationSource === 'saved';
  offerUndo(
    `Deleted ${location.name}.${hadStar ? ' GPS is now the default.' : ''}`,
    () => {
      if (!restoreLocation(location, index)) return;
      if (wasDefault) {
        useSettingsStore.setState({ locationSource, defaultLocationId });
      }
      if (wasPicked) pickLocation(pickedLocation);
    },
  );
};
