/** Controls, the soft hyphen, the zero-width space, the word joiner, direction marks and the byte order mark. */
const INVISIBLE_PATTERN =
  /[\0-\x08\x0e-\x1f\x7f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Removes invisible characters, trims, and reduces each run of whitespace to one space. */
export const cleanText = (text: string): string =>
  text.replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim();

/** Equal for texts that differ only in case or Unicode normalization form. */
export const foldCase = (text: string): string =>
  // Two case conversions equate "ß", "ẞ" and "ss", and both forms of sigma.
  cleanText(text).normalize('NFKC').toLowerCase().toUpperCase().normalize();

/** Like foldCase, and also ignores diacritics and the style of dashes and apostrophes. */
export const foldForSearch = (text: string): string =>
  foldCase(text)
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/[−–]/g, '-')
    .replace(/['’‘]/g, '');

/** Returns the items whose searchText, a result of foldForSearch, contains every word of query. */
export const filterByQuery = <Item extends { searchText: string }>(
  items: Item[],
  query: string,
): Item[] => {
  const words = foldForSearch(query).split(/[ ,/_]+/);
  return items.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
};
