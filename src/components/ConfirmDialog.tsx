import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Card } from './Card';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive step, over the current screen. */
export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      className="absolute inset-0 items-center justify-center p-gutter"
    >
      <Backdrop onPress={onCancel} />
      <Card className="w-full max-w-[320px] border border-border px-5 pb-3 pt-6">
        <AppText variant="value" role="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="secondary" className="mb-5 mt-2 text-center">
          {message}
        </AppText>
        <Button label={cancelLabel} onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant="destructive"
          onPress={onConfirm}
          className="mt-1"
        />
      </Card>
    </View>
  );
};
