import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { resetView } from '@/actions/view';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MessageScreen } from '@/components/MessageScreen';

export const RenderError = ({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement => {
  const restartScreens = (): void => {
    // A picked location or a preview time may be what caused the error.
    resetView();
    void retry();
  };

  return (
    <MessageScreen
      title="Something went wrong"
      message="Moonvane couldn’t show this screen. Your places and settings are safe."
    >
      <Button
        label="Try again"
        icon="refresh"
        onPress={restartScreens}
        className="self-center"
      />
      <AppText
        variant="caption"
        color="secondary"
        selectable
        numberOfLines={3}
        className="mt-5 text-center"
      >
        {`Details: ${error.message}`}
      </AppText>
    </MessageScreen>
  );
};
