import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface LocationCardProps {
  name: string;
  isStarred: boolean;
  onStar: () => void;
  children: ReactNode;
  /** Shown across the card, beneath its row. */
  footer?: ReactNode;
}

/** A card of the Locations list, with its star at the end. */
export const LocationCard = ({
  name,
  isStarred,
  onStar,
  children,
  footer,
}: LocationCardProps): ReactElement => (
  <Card>
    <View className="flex-row">
      {children}
      <Touchable
        aria-label={
          isStarred ? `${name} is the default` : `Make ${name} the default`
        }
        onPress={onStar}
        className="w-[52px] items-center justify-center"
      >
        <Icon
          name={isStarred ? 'star' : 'star-outline'}
          size={24}
          color={isStarred ? 'sun' : 'secondary'}
        />
      </Touchable>
    </View>
    {footer}
  </Card>
);
