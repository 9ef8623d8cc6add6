import { clamp } from '@/helpers/math';

/** The minimum in app.json. Some launchers report 0 until the first resize. */
const MIN_SIDE_DP = 110;
const MIN_WIDE_WIDTH_DP = 240;
const MIN_WIDE_ASPECT_RATIO = 1.2;
const MIN_TALL_ASPECT_RATIO = 1.25;
const MAX_SCALE = 1.6;

/** The sizes at which scale is 1. */
const BASE_SIDE_DP = 154;
const BASE_WIDE_WIDTH_DP = 300;
const BASE_PADDING_DP = 14;

export interface WidgetSize {
  width: number;
  height: number;
}

/** Lengths are in dp. */
export interface WidgetLayout extends WidgetSize {
  shape: 'square' | 'tall' | 'wide';
  /** Multiplies each font size and gap. */
  scale: number;
  padding: number;
  contentWidth: number;
  contentHeight: number;
}

const selectShape = ({ width, height }: WidgetSize): WidgetLayout['shape'] => {
  if (width >= MIN_WIDE_WIDTH_DP && width >= height * MIN_WIDE_ASPECT_RATIO) {
    return 'wide';
  }
  return height >= width * MIN_TALL_ASPECT_RATIO ? 'tall' : 'square';
};

/** The layout follows the size alone, so a resized small widget becomes a medium one. */
export const computeLayout = (size: WidgetSize): WidgetLayout => {
  const width = Math.max(MIN_SIDE_DP, size.width);
  const height = Math.max(MIN_SIDE_DP, size.height);
  const shape = selectShape({ width, height });
  const baseWidth = shape === 'wide' ? BASE_WIDE_WIDTH_DP : BASE_SIDE_DP;
  const scale = clamp(
    Math.min(width / baseWidth, height / BASE_SIDE_DP),
    0,
    MAX_SCALE,
  );
  const padding = Math.round(BASE_PADDING_DP * scale);
  return {
    shape,
    width,
    height,
    scale,
    padding,
    contentWidth: width - 2 * padding,
    contentHeight: height - 2 * padding,
  };
};
