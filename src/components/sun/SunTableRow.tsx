import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FittedText } from '@/components/FittedText';
import { Icon, type IconName } from '@/components/Icon';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { type ColorName, MAX_DENSE_FONT_SCALE } from '@/theme';

/** The label and a caption. Every row has room for both, so a note moves nothing during a drag. */
const TEXT_HEIGHT = 41;
const VERTICAL_PADDING = 5;

interface SunTableRowProps {
  icon: IconName;
  color: ColorName;
  label: string;
  detail?: string | null;
  /** Replaces detail, and is always under the label. */
  note?: string | null;
  isHighlighted?: boolean;
  /** A screen reader speaks it after the label. */
  description: string;
  children: ReactNode;
}

/** The detail is beside the label, or under it on a narrow phone and wherever they do not fit. */
export const SunTableRow = ({
  icon,
  color,
  label,
  detail,
  note,
  isHighlighted = false,
  description,
  children,
}: SunTableRowProps): ReactElement => {
  const isNarrow = useIsNarrow();
  const { fontScale } = useWindowDimensions();
  const minHeight =
    TEXT_HEIGHT * Math.min(fontScale, MAX_DENSE_FONT_SCALE) +
    2 * VERTICAL_PADDING;
  const caption = note ?? detail;
  return (
    <View
      accessible
      aria-label={`${label}: ${description}`}
      className="flex-row items-center gap-2.5"
      style={{ minHeight, paddingVertical: VERTICAL_PADDING }}
    >
      {isHighlighted && (
        <View className="absolute -inset-x-3 inset-y-1 rounded-2xl bg-white/[0.06]" />
      )}
      <Icon name={icon} size={21} color={color} />
      <View
        className={`flex-1 ${isNarrow || note ? '' : 'flex-row flex-wrap items-baseline justify-between gap-x-2'}`}
      >
        <AppText
          color={isHighlighted ? color : 'primary'}
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        >
          {label}
        </AppText>
        {caption && (
          <FittedText variant="caption" color={note ? color : 'secondary'}>
            {caption}
          </FittedText>
        )}
      </View>
      {children}
    </View>
  );
};
