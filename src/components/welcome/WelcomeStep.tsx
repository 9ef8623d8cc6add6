import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsCompact } from '@/hooks/use-is-compact';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Screen } from '../Screen';

export interface Explanation {
  icon: IconName;
  title: string;
  text: string;
}

interface WelcomeStepProps {
  illustration: ReactNode;
  title: string;
  subtitle: string;
  explanations: Explanation[];
  /** The buttons, which stay visible while the rest scrolls. */
  children: ReactNode;
}

export const WelcomeStep = ({
  illustration,
  title,
  subtitle,
  explanations,
  children,
}: WelcomeStepProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <Screen hasBottomInset>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName={`grow justify-center px-gutter py-2 ${isCompact ? 'gap-3' : 'gap-7'}`}
      >
        <View className="items-center">
          {illustration}
          <AppText
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            className={`text-center ${isCompact ? 'mt-1' : 'mb-1 mt-4'}`}
          >
            {title}
          </AppText>
          <AppText color="secondary" className="text-center">
            {subtitle}
          </AppText>
        </View>
        <View className={isCompact ? 'gap-2.5' : 'gap-5'}>
          {explanations.map((explanation) => (
            <View
              key={explanation.title}
              accessible
              className="flex-row items-center gap-3.5"
            >
              <IconBadge name={explanation.icon} />
              <View className="flex-1">
                <AppText variant="heading">{explanation.title}</AppText>
                <AppText
                  variant={isCompact ? 'caption' : 'body'}
                  color="secondary"
                >
                  {explanation.text}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="px-gutter pt-2">{children}</View>
    </Screen>
  );
};
