import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

interface RowCardProps {
  children: ReactNode;
}

/** A card that separates its children with dividers. */
export const RowCard = ({ children }: RowCardProps): ReactElement => (
  <Card className="px-4">
    {Children.toArray(children).map((row, index) => (
      <Fragment key={(row as ReactElement).key}>
        {index > 0 && <View className="h-px bg-border" />}
        {row}
      </Fragment>
    ))}
  </Card>
);
