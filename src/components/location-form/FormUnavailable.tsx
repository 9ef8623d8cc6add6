import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessageScreen } from '@/components/MessageScreen';

interface FormUnavailableProps {
  title: string;
  message: string;
}

/** Replaces the form when there is nothing to edit or no room to add. */
export const FormUnavailable = ({
  title,
  message,
}: FormUnavailableProps): ReactElement => (
  <MessageScreen title={title} message={message}>
    <Button
      label="See your places"
      onPress={() => router.dismissTo('/locations')}
    />
  </MessageScreen>
);
