import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { useIsNarrow } from '@/hooks/use-is-narrow';

interface LocationSummaryProps {
  icon: IconName;
  isHighlighted: boolean;
  title: string;
  details: string[];
}

export const LocationSummary = ({
  icon,
  isHighlighted,
  title,
  details,
}: LocationSummaryProps): ReactElement => {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-3 py-3.5 pl-4">
      {!isNarrow && (
        <IconBadge name={icon} color={isHighlighted ? 'accent' : 'secondary'} />
      )}
      <View className="flex-1">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {details.join('\n')}
        </AppText>
      </View>
    </View>
  );
};
