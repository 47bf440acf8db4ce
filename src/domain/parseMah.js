const UNIT_SUFFIX = /mah$/i;
const PLAIN_INTEGER = /^\d+$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,. '’]\d{3})+$/;

/**
 * Parses a typed capacity: `0850`, `1,950`, `1.950`, `1 950` or `1950 mAh`.
 * Returns null when `text` is not a whole number, as with `2,05` or `1e3`.
 */
export function parseMah(text) {
  // NFKC maps full-width digits and no-break spaces to ASCII.
  const numberText = text
    .normalize('NFKC')
    .trim()
    .replace(UNIT_SUFFIX, '')
    .trim();
  if (!PLAIN_INTEGER.test(numberText) && !GROUPED_INTEGER.test(numberText)) {
    return null;
  }
  return Number(numberText.replace(/\D/g, ''));
}
