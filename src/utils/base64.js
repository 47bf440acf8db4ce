// The file library's 'utf8' mode converts in JavaScript, many times slower than
// these engine built-ins. Hermes has no native UTF-8 decoder class.
import InvalidDataError from '../domain/backup/InvalidDataError';

/** Returns the UTF-8 bytes of `text` as base64. */
export function encodeBase64(text) {
  return btoa(unescape(encodeURIComponent(text)));
}

/** Returns the text of base64 UTF-8 bytes, or throws InvalidDataError. */
export function decodeBase64(base64) {
  const percentEncodedBytes = escape(atob(base64));
  try {
    return decodeURIComponent(percentEncodedBytes);
  } catch {
    throw new InvalidDataError('invalidEncoding');
  }
}

export function countBase64Bytes(base64) {
  const paddingIndex = base64.indexOf('=', base64.length - 2);
  const digitCount = paddingIndex === -1 ? base64.length : paddingIndex;
  return Math.floor((digitCount * 3) / 4);
}
