import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIsCompact } from '@/hooks/use-is-compact';
import { colors } from '@/theme';

import { AppText } from './AppText';
import { MoonDisc } from './MoonDisc';

const CRESCENT = {
  illuminationPct: 24,
  brightLimbAngleDeg: 245,
  northPoleAngleDeg: 335,
};

const RIDGE_PATH = 'M1 47L55 7L83 27L118 12L150 31L174 17L219 47';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Buttons or a spinner. */
  children?: ReactNode;
}

/** A crescent over a ridge, with a message that says what to do next. */
export const EmptyState = ({
  title,
  message,
  children,
}: EmptyStateProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <View className="grow items-center justify-center px-gutter py-4">
      <View className="items-center" aria-hidden>
        <MoonDisc size={isCompact ? 60 : 84} appearance={CRESCENT} hasGlow />
        <View className="-mt-7">
          <Svg width={220} height={48}>
            <Path d={`${RIDGE_PATH}V48H1Z`} fill={colors.background} />
            <Path
              d={RIDGE_PATH}
              fill="none"
              stroke={colors.muted}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
      <AppText
        variant="value"
        role="heading"
        className={`text-center ${isCompact ? 'mt-3' : 'mt-6'}`}
      >
        {title}
      </AppText>
      <AppText color="secondary" className="mt-2 max-w-[310px] text-center">
        {message}
      </AppText>
      <View className={`min-w-40 gap-1 ${isCompact ? 'mt-4' : 'mt-6'}`}>
        {children}
      </View>
    </View>
  );
};
