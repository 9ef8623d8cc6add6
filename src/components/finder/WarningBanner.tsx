import type { ReactElement } from 'react';

import { enableLocationAccess } from '@/actions/permissions';
import { pickLocation } from '@/actions/view';
import { getLocationSelection } from '@/helpers/active-location';
import { computeSurfaceDistanceKm } from '@/helpers/sphere';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useServices } from '@/hooks/use-services';
import { useFinderStore } from '@/stores/finder.store';
import { selectGpsAccess, useGpsStore } from '@/stores/gps.store';
import { useLastFixStore } from '@/stores/last-fix.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { Banner } from './Banner';

const DISTANT_LOCATION_KM = 100;

/** A stored fix shows that access once existed; a user who never gave it gets no warning. */
const useHasLostGpsAccess = (): boolean => {
  const access = useGpsStore(selectGpsAccess);
  const hasStoredFix = useLastFixStore((state) => state.lastFix !== null);
  const pickedLocation = useViewStore((state) => state.pickedLocation);
  const isGpsSelected = useSettingsStore(
    (settings) =>
      getLocationSelection({ ...settings, pickedLocation }).source === 'gps',
  );
  return isGpsSelected && hasStoredFix && access !== 'available';
};

interface WarningBannerProps {
  sky: FinderSky;
}

/** Shows the most important reason, if any, why the arrow may not match the user's sky. */
export const WarningBanner = ({
  sky: { location, freshFix, declinationDeg },
}: WarningBannerProps): ReactElement | null => {
  const services = useServices();
  const access = useGpsStore(selectGpsAccess);
  const canAskAgain = useGpsStore(
    (state) => state.foregroundPermission.canAskAgain,
  );
  const hasLostGpsAccess = useHasLostGpsAccess();
  const needsCalibration = useFinderStore((state) => state.needsCalibration);
  const hasCompass = useFinderStore((state) => !state.isCompassUnavailable);

  if (hasLostGpsAccess) {
    const areServicesOff = access === 'servicesOff';
    const cause = areServicesOff
      ? 'Location services are off'
      : 'Location access is off';
    const fallback =
      location.source === 'saved' ? location.label : 'your last position';
    return (
      <Banner
        icon="crosshairs-off"
        message={`${cause}. Showing ${fallback}.`}
        action={{
          label:
            canAskAgain && !areServicesOff ? 'Allow location' : 'Open settings',
          onPress: () => void enableLocationAccess(services),
        }}
      />
    );
  }

  if (
    access === 'available' &&
    freshFix &&
    computeSurfaceDistanceKm(freshFix, location.observer) > DISTANT_LOCATION_KM
  ) {
    return (
      <Banner
        icon="map-marker-distance"
        message={`This is the sky at ${location.label}, far from you.`}
        action={{
          label: 'Use current location',
          onPress: () => pickLocation({ source: 'gps' }),
        }}
      />
    );
  }

  if (hasCompass && needsCalibration) {
    return (
      <Banner
        icon="infinity"
        message="Calibrate the compass: wave your phone in a figure 8. Magnets and metal mislead it."
      />
    );
  }

  if (hasCompass && declinationDeg === null) {
    return (
      <Banner
        icon="magnet"
        message="Using magnetic north. This close to the magnetic pole, the arrow may be far off."
      />
    );
  }
  return null;
};
