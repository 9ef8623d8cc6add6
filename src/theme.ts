/** Design tokens. Tailwind, the SVG drawings and the widgets all read them from here. */

export const colors = {
  background: '#0a0a0a',
  bar: '#111111',
  surface: '#171717',
  border: '#262626',
  /** The selected segment of a control, horizon lines and minor ticks. */
  muted: '#525252',
  primary: '#fafafa',
  secondary: '#a3a3a3',
  placeholder: '#8c8c8c',
  /** Past events. Its contrast on surface is 4.8. */
  dimmed: '#858585',
  accent: '#4ade80',
  'accent-light': '#86efac',
  'accent-dark': '#22c55e',
  'target-text': '#dcfce7',
  'target-center': '#15803d',
  'target-edge': '#052e16',
  'moon-tint': '#1c1f26',
  sun: '#fbbf24',
  'sun-core': '#fef3c7',
  'sun-tint': '#2b1d05',
  twilight: '#93c5fd',
  'twilight-tint': '#111c38',
  'night-tint': '#0c0e1c',
  error: '#f87171',
  'error-light': '#fecaca',
  destructive: '#991b1b',
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const GUTTER = 20;
export const CARD_RADIUS = 20;
export const MIN_TOUCH_TARGET = 44;
/** Limits the system text size where several values share one row. */
export const MAX_DENSE_FONT_SCALE = 1.3;
