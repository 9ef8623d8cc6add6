import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useIsCompact } from '@/hooks/use-is-compact';
import { type ColorName, MAX_DENSE_FONT_SCALE } from '@/theme';

interface SunTableRowProps {
  icon: IconName;
  color: ColorName;
  label: string;
  detail?: string | null;
  isHighlighted?: boolean;
  /** A screen reader speaks it after the label. */
  description: string;
  children: ReactNode;
}

/** The detail is beside the label, or under it on a compact phone and wherever they do not fit. */
export const SunTableRow = ({
  icon,
  color,
  label,
  detail,
  isHighlighted = false,
  description,
  children,
}: SunTableRowProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <View
      accessible
      aria-label={`${label}: ${description}`}
      className={`flex-row items-center gap-2.5 py-2.5 ${isCompact ? 'min-h-[59px]' : 'min-h-[51px]'}`}
    >
      {isHighlighted && (
        <View className="absolute -inset-x-2.5 inset-y-1.5 rounded-[14px] bg-white/[0.06]" />
      )}
      <Icon name={icon} size={21} color={color} />
      <View
        className={`flex-1 ${isCompact ? '' : 'flex-row flex-wrap items-baseline justify-between gap-x-2'}`}
      >
        <AppText
          color={isHighlighted ? color : 'primary'}
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        >
          {label}
        </AppText>
        {detail && (
          <AppText
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          >
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};
