// With the u flag this range matches only unpaired surrogates, which UTF-8 cannot encode.
const UNPAIRED_SURROGATES = /[\uD800-\uDFFF]/gu;
const ZERO_WIDTH_SPACES = /\u200B/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

/** Search equivalents that Unicode decomposition does not provide. */
const PLAIN_CHARACTERS = { Ø: 'O', Ł: 'L', Đ: 'D', '’': "'" };

/** Returns the stored form of user text: trimmed, well-formed and NFC-normalized. */
export function normalizeText(text) {
  return text
    .replace(ZERO_WIDTH_SPACES, '')
    .trim()
    .replace(UNPAIRED_SURROGATES, '\uFFFD')
    .normalize('NFC');
}

/** Counts code points, so a character outside the BMP counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/**
 * Returns a comparison key that ignores case and spacing.
 * Both case conversions are needed to equate ẞ, ß and SS.
 */
export function foldCase(text) {
  return normalizeText(text).replace(/\s+/g, ' ').toLowerCase().toUpperCase();
}

function foldCaseAndAccents(text) {
  return foldCase(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ØŁĐ’]/g, character => PLAIN_CHARACTERS[character]);
}

/**
 * Returns a predicate: whether a text contains every word of `query`, ignoring
 * case and accents.
 */
export function createTextMatcher(query) {
  const words = foldCaseAndAccents(query).split(' ');
  return text => {
    const foldedText = foldCaseAndAccents(text);
    return words.every(word => foldedText.includes(word));
  };
}
