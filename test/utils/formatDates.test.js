import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatRecentDate,
} from '../../src/utils/formatDates';
import { CURRENT_TIME } from '../support/builders';

test('a charge at 16:56 on 25 February at UTC−8 shows as 25 February', () => {
  expect(formatDate('2026-02-26T00:56:00.000Z')).toBe('Feb 25, 2026');
});

test.each([
  ['2026-12-12T20:00:00.000Z', /^Dec\s12$/],
  ['2026-01-12T20:00:00.000Z', /^Jan\s12,\s2026$/],
])('formatRecentDate shows %s as %s', (timestamp, expectedPattern) => {
  expect(formatRecentDate(timestamp, CURRENT_TIME)).toMatch(expectedPattern);
});

test.each([
  ['2027-01-08T09:00:00.000Z', 'Jan 8, 2027'],
  ['2027-01-02T20:00:00.000Z', 'Jan 2 to Jan 8, 2027'],
  ['2026-12-24T20:00:00.000Z', 'Dec 24, 2026 to Jan 8, 2027'],
])('the range from %s until now is "%s"', (startTime, expectedText) => {
  expect(formatDateRange(startTime, CURRENT_TIME)).toBe(expectedText);
});

test('formatDateTime calls the current day Today', () => {
  expect(formatDateTime(CURRENT_TIME, CURRENT_TIME)).toMatch(
    /^Today, \D*0?9.41/,
  );
});
