import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { useIsCompact } from '@/hooks/use-is-compact';

/** A countdown's units are set smaller than its digits. */
const UNIT_PATTERN = /( h | m$| min$)/;

interface HeadlineProps {
  title: string;
  subtitle: string;
}

export const Headline = ({ title, subtitle }: HeadlineProps): ReactElement => {
  const isCompact = useIsCompact();
  const unitStyle = { fontSize: isCompact ? 16 : 21, letterSpacing: 0 };
  return (
    <View className="px-1">
      <FittedText
        variant={isCompact ? 'value' : 'title'}
        role="heading"
        className="text-center"
      >
        {title.split(UNIT_PATTERN).map((part, index) =>
          UNIT_PATTERN.test(part) ? (
            <Text key={index} style={unitStyle}>
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </FittedText>
      <FittedText
        variant={isCompact ? 'caption' : 'body'}
        color="secondary"
        className="text-center"
      >
        {subtitle}
      </FittedText>
    </View>
  );
};
