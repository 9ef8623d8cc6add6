/** The minimum in app.json. Some launchers report 0 until the first resize. */
const MIN_SIDE_DP = 110;
const MIN_WIDE_WIDTH_DP = 240;
const MIN_WIDE_ASPECT_RATIO = 1.2;
const MIN_STRIP_ASPECT_RATIO = 3.2;
const MIN_TALL_ASPECT_RATIO = 1.12;
const MAX_SCALE = 1.6;

const BASE_PADDING_DP = 14;

/** The size of each shape at which scale is 1. A strip is a wide widget on a landscape home screen. */
const BASE_SIZES = {
  square: { width: 154, height: 154 },
  tall: { width: 140, height: 190 },
  wide: { width: 300, height: 154 },
  strip: { width: 420, height: 126 },
};

export interface WidgetSize {
  width: number;
  height: number;
}

/** Lengths are in dp. */
export interface WidgetLayout extends WidgetSize {
  shape: keyof typeof BASE_SIZES;
  /** Multiplies each font size and gap. */
  scale: number;
  padding: number;
  contentWidth: number;
  contentHeight: number;
}

const selectShape = ({ width, height }: WidgetSize): WidgetLayout['shape'] => {
  if (width >= MIN_WIDE_WIDTH_DP && width >= height * MIN_WIDE_ASPECT_RATIO) {
    return width >= height * MIN_STRIP_ASPECT_RATIO ? 'strip' : 'wide';
  }
  return height >= width * MIN_TALL_ASPECT_RATIO ? 'tall' : 'square';
};

/** The layout follows the size alone, so a resized small widget becomes a medium one. */
export const computeLayout = (size: WidgetSize): WidgetLayout => {
  const width = Math.max(MIN_SIDE_DP, size.width);
  const height = Math.max(MIN_SIDE_DP, size.height);
  const shape = selectShape({ width, height });
  const base = BASE_SIZES[shape];
  const scale = Math.min(width / base.width, height / base.height, MAX_SCALE);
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
