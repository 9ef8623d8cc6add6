import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { refreshGps } from '@/actions/gps';
import { enableLocationAccess } from '@/actions/permissions';
import { useServices } from '@/hooks/use-services';
import {
  selectGpsAccess,
  selectIsLocating,
  useGpsStore,
} from '@/stores/gps.store';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LocationHeader } from './LocationHeader';
import { Screen } from './Screen';

const PROMPTS = {
  locating: {
    title: 'Finding your location',
    message: 'GPS needs no phone signal. It is quickest under open sky.',
    gpsLabel: 'Locating…',
  },
  available: {
    title: 'No GPS position yet',
    message:
      'Move under open sky and try again, or add a place by its coordinates.',
    gpsLabel: 'Try again',
  },
  notPermitted: {
    title: 'Where are you?',
    message:
      'The sky looks different from every place. Use your location, or add a place by its coordinates.',
    gpsLabel: 'Use my location',
  },
  servicesOff: {
    title: 'Location services are off',
    message:
      'Turn them on in your phone’s settings, or add a place by its coordinates.',
    gpsLabel: 'Open settings',
  },
};

/** The whole screen of Finder, Moon and Sun while no location is known. */
export const LocationPrompt = (): ReactElement => {
  const services = useServices();
  const access = useGpsStore(selectGpsAccess);
  const isLocating = useGpsStore(selectIsLocating);
  const prompt = PROMPTS[isLocating ? 'locating' : access];
  const requestGps = access === 'available' ? refreshGps : enableLocationAccess;

  return (
    <Screen>
      <LocationHeader location={null} />
      <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
        <EmptyState title={prompt.title} message={prompt.message}>
          <Button
            label={prompt.gpsLabel}
            icon="crosshairs-gps"
            variant={isLocating ? 'secondary' : 'primary'}
            isBusy={isLocating}
            onPress={() => void requestGps(services)}
            className="min-w-56"
          />
          <Button
            label="Add a place"
            variant="plain"
            onPress={() => router.navigate('/location-form')}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
};
