import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const Card = ({
  className = '',
  ...viewProps
}: ViewProps): ReactElement => (
  <View className={`rounded-card bg-surface ${className}`} {...viewProps} />
);
