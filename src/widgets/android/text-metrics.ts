/** Inter's line height in em: its ascent plus its descent. */
const LINE_HEIGHT_EM = 1.21;

/** A TextView pads the line to the font's bounding box by these amounts, in em. */
export const FONT_PADDING_EM = { top: 0.14, bottom: 0.085 };

/** Upper bounds of Inter's advance widths, in em. */
const ADVANCES_EM: [RegExp, number][] = [
  [/[ :·ijlI]/, 0.3],
  [/[1°frt]/, 0.46],
  [/[%mwMW↑↓]/, 0.98],
  [/[A-Z]/, 0.74],
  [/[a-z]/, 0.61],
];
const DEFAULT_ADVANCE_EM = 0.66;

export const getLineHeight = (fontSize: number, lineCount = 1): number =>
  fontSize * LINE_HEIGHT_EM * lineCount;

/** The layout is fixed before Android measures any text, so widths are estimated. */
export const estimateWidthEm = (text: string): number =>
  [...text].reduce(
    (sum, character) =>
      sum +
      (ADVANCES_EM.find(([pattern]) => pattern.test(character))?.[1] ??
        DEFAULT_ADVANCE_EM),
    0,
  );
