import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { deleteLocation } from '@/actions/locations';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useLocationForm } from '@/hooks/use-location-form';
import type { LocationDetails, SavedLocation } from '@/types/location';

import { CoordinateField } from './CoordinateField';
import { CurrentPositionButton } from './CurrentPositionButton';
import { FormBody } from './FormBody';
import { NameField } from './NameField';
import { splitTypedPair } from './split-typed-pair';
import { TimezoneField } from './TimezoneField';
import { TimezoneSheet } from './TimezoneSheet';
import { TimezoneSuggestion } from './TimezoneSuggestion';

interface LocationEditorProps {
  /** Null for a new location. */
  location: SavedLocation | null;
  /** Returns false when nothing was saved, which keeps the form open. */
  onSave: (details: LocationDetails) => boolean;
}

export const LocationEditor = ({
  location,
  onSave,
}: LocationEditorProps): ReactElement => {
  const form = useLocationForm(location);
  const closeScreen = useCloseScreen();
  const [isListOpen, setIsListOpen] = useState(false);
  const closeList = (): void => setIsListOpen(false);
  const guard = useLeaveGuard({
    hasChanges: form.formState.isDirty,
    closeOverlay: isListOpen ? closeList : null,
  });

  const openList = (): void => {
    Keyboard.dismiss();
    setIsListOpen(true);
  };

  const setTimezone = (timezone: string): void =>
    form.setValue('timezone', timezone, { shouldDirty: true });

  const submitForm = (): void => {
    splitTypedPair(form);
    void form.handleSubmit((details) =>
      guard.commitAndLeave(() => onSave(details)),
    )();
  };

  return (
    <>
      <View className="flex-1" aria-hidden={isListOpen || guard.isAsking}>
        <Screen hasBottomInset>
          <NavigationHeader title={location ? 'Edit place' : 'Add a place'}>
            <TextButton
              label="Cancel"
              color="secondary"
              onPress={closeScreen}
            />
          </NavigationHeader>
          <FormBody
            onSave={submitForm}
            suggestion={
              <TimezoneSuggestion form={form} onAccept={setTimezone} />
            }
          >
            <NameField form={form} />
            <CoordinateField form={form} axis="latitude" />
            <CoordinateField form={form} axis="longitude" />
            <CurrentPositionButton form={form} />
            <TimezoneField form={form} onOpenList={openList} />
            {location && (
              <Button
                label="Delete place"
                icon="trash-can-outline"
                variant="destructive"
                onPress={() =>
                  guard.commitAndLeave(() => deleteLocation(location.id))
                }
                className="mt-2"
              />
            )}
          </FormBody>
        </Screen>
      </View>
      {isListOpen && (
        <TimezoneSheet
          timezone={form.getValues('timezone')}
          onSelect={setTimezone}
          onClose={closeList}
        />
      )}
      {guard.isAsking && (
        <ConfirmDialog
          title={location ? 'Discard changes?' : 'Discard this place?'}
          message="What you entered hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </>
  );
};
