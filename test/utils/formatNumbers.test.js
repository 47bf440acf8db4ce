import {
  formatCount,
  formatPercent,
  formatSignedNumber,
} from '../../src/utils/formatNumbers';

test.each([
  [0, '0\u00A0cycles'],
  [1, '1\u00A0cycle'],
  [1200, '1200\u00A0cycles'],
])('formatCount shows %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'cycle')).toBe(expectedText);
});

test.each([
  [30, '+30'],
  [-20, '−20'],
  [0, '0'],
])('formatSignedNumber shows %i as "%s"', (value, expectedText) => {
  expect(formatSignedNumber(value)).toBe(expectedText);
});

test('formatPercent always shows one decimal', () => {
  expect(formatPercent(96)).toBe('96.0\u00A0%');
});
