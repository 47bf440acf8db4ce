import {
  countElapsedDays,
  formatAge,
  formatDuration,
} from '../../src/utils/formatDuration';
import { CURRENT_TIME } from '../support/builders';

test.each([
  [
    'within one local day',
    '2027-01-08T00:01-08:00',
    '2027-01-08T23:59-08:00',
    0,
  ],
  [
    'across local midnight',
    '2027-01-07T23:59-08:00',
    '2027-01-08T00:01-08:00',
    1,
  ],
  [
    'across a 23-hour day',
    '2027-03-14T00:30-08:00',
    '2027-03-15T00:10-07:00',
    1,
  ],
  [
    'with the clock set back',
    '2027-01-08T12:00-08:00',
    '2026-01-08T12:00-08:00',
    0,
  ],
])('countElapsedDays counts %s', (_, startTime, endTime, expectedCount) => {
  expect(countElapsedDays(startTime, endTime)).toBe(expectedCount);
});

test.each([
  [1, '1\u00A0day'],
  [20, '20\u00A0days'],
  [21, '3\u00A0weeks'],
  [62, '8\u00A0weeks'],
  [63, '2\u00A0months'],
  [729, '23\u00A0months'],
  [730, '2\u00A0years'],
])('%i days are "%s"', (dayCount, expectedText) => {
  expect(formatDuration(dayCount)).toBe(expectedText);
});

test.each([
  [CURRENT_TIME, 'today'],
  ['2026-12-30T20:00:00.000Z', '9\u00A0days'],
  ['2026-12-03T20:00:00.000Z', '5\u00A0wk'],
])('the age of %s is "%s"', (startTime, expectedText) => {
  expect(formatAge(startTime, CURRENT_TIME)).toBe(expectedText);
});
