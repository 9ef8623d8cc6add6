import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors } from '@/theme';

const VARIANT_CLASSES = {
  display: 'font-inter-semibold text-[34px] leading-[41px] tracking-[-0.8px]',
  title: 'font-inter-semibold text-[28px] leading-[34px] tracking-[-0.6px]',
  value: 'font-inter-semibold text-[21px] leading-[27px] tracking-[-0.3px]',
  heading: 'font-inter-semibold text-[16px] leading-[22px]',
  label: 'font-inter-medium text-[15px] leading-[21px]',
  body: 'font-inter text-[15px] leading-[21px]',
  caption: 'font-inter text-[13px] leading-[18px]',
  link: 'font-inter-semibold text-[13px] leading-[18px]',
  chip: 'font-inter-medium text-[12px] leading-[16px]',
  overline:
    'font-inter-semibold text-[11px] uppercase leading-[15px] tracking-[1px]',
} as const;

export type TextVariant = keyof typeof VARIANT_CLASSES;

const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'value'];
const TABULAR_FIGURES: TextStyle['fontVariant'] = ['tabular-nums'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Use className for layout only; variant sets the font and color sets the color. */
export const AppText = ({
  variant = 'body',
  color = 'primary',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement => (
  <Text
    className={`${VARIANT_CLASSES[variant]} ${className}`}
    style={[{ color: colors[color], fontVariant: TABULAR_FIGURES }, style]}
    maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 1.6}
    {...textProps}
  />
);
