import type { Config } from 'tailwindcss';

import {
  CARD_RADIUS,
  colors,
  fontFamilies,
  GUTTER,
  MIN_TOUCH_TARGET,
} from './src/theme';

export default {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './src/**/*.tsx'],
  },
  // nativewind/preset has no usable type declaration.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: { card: `${CARD_RADIUS}px` },
      spacing: { gutter: `${GUTTER}px`, touch: `${MIN_TOUCH_TARGET}px` },
      fontFamily: {
        inter: fontFamilies.regular,
        'inter-medium': fontFamilies.medium,
        'inter-semibold': fontFamilies.semibold,
      },
    },
  },
} satisfies Config;
