import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { enableLocationAccess } from '@/actions/permissions';
import { Button } from '@/components/Button';
import { TextButton } from '@/components/TextButton';
import {
  type PositionStatus,
  useCurrentPosition,
} from '@/hooks/use-current-position';
import {
  fillCoordinates,
  type LocationFormApi,
} from '@/hooks/use-location-form';
import { useServices } from '@/hooks/use-services';

import { Field } from './Field';

const ERRORS: Partial<Record<PositionStatus, string>> = {
  timedOut:
    'No GPS position yet. Try again under open sky, or type the coordinates.',
  notPermitted: 'Location access is off. Turn it on, or type the coordinates.',
  servicesOff:
    'Location services are off. Turn them on, or type the coordinates.',
};

/** Five decimals are about 1 m, which is finer than a phone's fix. */
const roundFixDeg = (valueDeg: number): number => Number(valueDeg.toFixed(5));

interface CurrentPositionButtonProps {
  form: LocationFormApi;
}

export const CurrentPositionButton = ({
  form,
}: CurrentPositionButtonProps): ReactElement => {
  const services = useServices();
  const { status, requestPosition } = useCurrentPosition();
  const isWaiting = status === 'waiting';

  const serializeFields = (): string =>
    JSON.stringify(form.getValues(['latitude', 'longitude']));

  const fillCurrentPosition = async (): Promise<void> => {
    // The keyboard would cover an error beneath the button.
    Keyboard.dismiss();
    const fieldsBefore = serializeFields();
    const fix = await requestPosition();
    // Coordinates that were typed during the wait take precedence.
    if (!fix || serializeFields() !== fieldsBefore) return;
    fillCoordinates(form, {
      latitude: roundFixDeg(fix.latitude),
      longitude: roundFixDeg(fix.longitude),
    });
  };

  return (
    <View>
      <Field error={ERRORS[status]}>
        <Button
          label={isWaiting ? 'Locating…' : 'Use current position'}
          icon="crosshairs-gps"
          variant="secondary"
          isBusy={isWaiting}
          onPress={() => void fillCurrentPosition()}
        />
      </Field>
      {(status === 'notPermitted' || status === 'servicesOff') && (
        <View className="-mb-2 items-start px-1">
          <TextButton
            label="Turn on location"
            onPress={() => void enableLocationAccess(services)}
          />
        </View>
      )}
    </View>
  );
};
