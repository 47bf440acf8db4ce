import { normalizeTimestamp } from '../../src/domain/timestamps';

test.each([
  ['2027-01-08T17:41:00.000Z', '2027-01-08T17:41:00.000Z'],
  ['2027-01-31T23:59:59.999Z', '2027-01-31T23:59:59.999Z'],
  ['2028-02-29T00:00:00.000Z', '2028-02-29T00:00:00.000Z'],
  ['2027-01-08 17:41:00z', '2027-01-08T17:41:00.000Z'],
  ['2027-01-08T17:41Z', '2027-01-08T17:41:00.000Z'],
  ['2027-01-08T17:41:00.5Z', '2027-01-08T17:41:00.500Z'],
  ['2027-01-08T17:41:00.123456+00:00', '2027-01-08T17:41:00.123Z'],
  ['2027-02-25T16:56:00-08:00', '2027-02-26T00:56:00.000Z'],
  ['2027-01-08T05:30:00+0530', '2027-01-08T00:00:00.000Z'],
])('normalizeTimestamp converts %s to %s', (text, expectedTimestamp) => {
  expect(normalizeTimestamp(text)).toBe(expectedTimestamp);
});

test.each([
  '2027-02-29T00:00:00.000Z',
  '2027-02-30T00:00:00.000Z',
  '2027-04-31T00:00:00.000Z',
  '2027-13-01T00:00:00.000Z',
  '2027-00-01T00:00:00.000Z',
  '2027-01-00T00:00:00.000Z',
  '2027-01-08T24:00:00.000Z',
  '2027-01-08T25:61:00.000Z',
  '2027-01-08T17:41:60.000Z',
  '2027-01-08T17:41:00+25:00',
  '9999-12-31T23:00:00-05:00',
  '2027-01-08T17:41:00',
  '2027-01-08',
  '01/08/2027',
])('normalizeTimestamp refuses %s', text => {
  expect(normalizeTimestamp(text)).toBeNull();
});

test.each([
  [2027, 365],
  [2028, 366],
])(
  'of all month and day numbers in %i, exactly %i are accepted',
  (year, expectedCount) => {
    const numbers = Array.from({ length: 40 }, (_, number) =>
      String(number).padStart(2, '0'),
    );
    const texts = numbers.flatMap(month =>
      numbers.map(day => `${year}-${month}-${day}T00:00:00.000Z`),
    );

    expect(texts.filter(normalizeTimestamp)).toHaveLength(expectedCount);
  },
);
