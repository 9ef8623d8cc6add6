import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import { applyPickerDate, toNativePickerProps } from './picker-value';
import type { DateTimePickerProps } from './types';

/**
 * The system dialog. The library's component resets the selection whenever its value or a
 * callback changes, so this opens the dialog once through the imperative API.
 */
export const DeviceDateTimePicker = (props: DateTimePickerProps): null => {
  const [initialProps] = useState(props);
  const confirm = useEffectEvent((timeMs: number) => props.onConfirm(timeMs));
  const cancel = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    let isMounted = true;
    // The dismissal in the cleanup also calls onDismiss.
    const handleDismiss = () => {
      if (isMounted) cancel();
    };

    DateTimePickerAndroid.open({
      ...toNativePickerProps(initialProps),
      is24Hour: initialProps.clock24h,
      onValueChange: (_event, date) =>
        confirm(applyPickerDate(initialProps, date)),
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });

    return () => {
      isMounted = false;
      // dismiss rejects when the activity, and the dialog with it, is already destroyed.
      DateTimePickerAndroid.dismiss(initialProps.mode).catch(() => {});
    };
  }, [initialProps]);

  return null;
};
