import type { ReactElement } from 'react';

import { pickLocation } from '@/actions/view';
import { LocationSheet } from '@/components/locations/LocationSheet';
import { OptionRow } from '@/components/OptionRow';
import { useActiveLocation } from '@/hooks/use-active-location';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { GPS_ROW_TITLE, useGpsStatus } from '@/hooks/use-gps-status';

/** Chooses the location of Finder, Moon and Sun. It changes neither the default nor the widgets. */
export const LocationPicker = (): ReactElement => {
  const closeScreen = useCloseScreen();
  const activeLocation = useActiveLocation();
  const { icon, description, action } = useGpsStatus();

  const pickGps = (): void => {
    pickLocation({ source: 'gps' });
    action?.onPress();
    closeScreen();
  };

  return (
    <LocationSheet
      title="Choose a place"
      hint="Your default and widgets don’t change."
      header={
        <OptionRow
          icon={icon}
          title={GPS_ROW_TITLE}
          description={description}
          isSelected={activeLocation?.source === 'gps'}
          onPress={pickGps}
        />
      }
      selectedId={
        activeLocation?.source === 'saved' ? activeLocation.locationId : null
      }
      onSelect={(locationId) => pickLocation({ source: 'saved', locationId })}
      addPurpose="pick"
    />
  );
};
