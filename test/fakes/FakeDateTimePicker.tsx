import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/services/types';

/** Exposes its props, so that a test can fire "confirm" or "cancel" on it. */
export const FakeDateTimePicker = (
  props: DateTimePickerProps,
): ReactElement => <View testID="date-time-picker" {...props} />;
