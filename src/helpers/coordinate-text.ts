import { cleanText } from './normalize-text';

const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** The code point of zero in Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan, Myanmar, Khmer and Mongolian. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0x1810,
];

/** NFKC is no substitute: it turns "º" into "o" and "5²" into "52". */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212\u2796\u30fc\ufe58\ufe63\u02d7]/g, '-'],
  [/[º˚∘*]|DEG(REES?)?/g, '°'],
  [/[‘’‛′ʹʼ´`]/g, "'"],
  [/[“”„″ʺ]|''/g, '"'],
  [/[٫。]/g, '.'],
  [/[،、]/g, ','],
  [/NORTH/g, 'N'],
  [/SOUTH/g, 'S'],
  [/EAST/g, 'E'],
  [/WEST/g, 'W'],
];

const toAsciiDigit = (character: string): string => {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
};

/** Rewrites each keyboard's digits, signs and marks as upper-case ASCII and "°". */
export const normalizeCoordinateText = (text: string): string =>
  REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    cleanText(text)
      .replace(FULL_WIDTH_PATTERN, (character) =>
        String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
      )
      .replace(/[\u0660-\u1819]/g, toAsciiDigit)
      .toUpperCase(),
  );
