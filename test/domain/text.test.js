import { createTextMatcher, normalizeText } from '../../src/domain/text';

test.each([
  ['surrounding whitespace', '\u00A0A1\n', 'A1'],
  ['a zero-width space', '\u200B ', ''],
  ['a decomposed accent', 'u\u0308', 'ü'],
  ['an unpaired surrogate', '🔋\uD83D', '🔋\uFFFD'],
])('normalizeText handles %s', (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  ['kokken', 'Køkken'],
  ['lazienka', 'Łazienka'],
  ["kid's", 'Kid’s room'],
])('the query %s matches %s', (query, text) => {
  expect(createTextMatcher(query)(text)).toBe(true);
});
