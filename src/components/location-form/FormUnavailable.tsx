import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

interface FormUnavailableProps {
  title: string;
  message: string;
}

/** Replaces the form when there is nothing to edit or no room to add. */
export const FormUnavailable = ({
  title,
  message,
}: FormUnavailableProps): ReactElement => (
  <Screen hasBottomInset>
    <EmptyState title={title} message={message}>
      <Button
        label="See your places"
        onPress={() => router.dismissTo('/locations')}
      />
    </EmptyState>
  </Screen>
);
