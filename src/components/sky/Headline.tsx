import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsCompact } from '@/hooks/use-is-compact';

interface HeadlineProps {
  title: string;
  subtitle: string;
}

/** Each text shrinks to one line, because a wrap would move the chart during a drag. */
export const Headline = ({ title, subtitle }: HeadlineProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <View className="gap-0.5 px-2">
      <AppText
        variant={isCompact ? 'value' : 'title'}
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        color="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {subtitle}
      </AppText>
    </View>
  );
};
