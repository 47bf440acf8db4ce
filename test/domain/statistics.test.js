import {
  computePercent,
  computeReadingStats,
} from '../../src/domain/statistics';

test.each([
  [1921, 2000, 96.1],
  [1545, 2000, 77.3],
  [130, 1920, 6.8],
  [2041, 1300, 157],
  [0, 2000, 0],
])('%i of %i is %d percent', (part, whole, expectedPercent) => {
  expect(computePercent(part, whole)).toBe(expectedPercent);
});

test.each([
  [
    [1900, 1950, 1850, 1980],
    { averageMah: 1920, spreadMah: 130, spreadPercent: 6.8 },
  ],
  [
    [1227, 1281, 1835, 1836],
    { averageMah: 1545, spreadMah: 609, spreadPercent: 39.4 },
  ],
  [[1900, 1900], { averageMah: 1900, spreadMah: 0, spreadPercent: 0 }],
])('computeReadingStats summarizes %j', (mahValues, expectedStats) => {
  expect(computeReadingStats(mahValues)).toMatchObject(expectedStats);
});

test('the average rounds half up', () => {
  expect(computeReadingStats([1900, 1901]).averageMah).toBe(1901);
});

test('one reading has no spread', () => {
  expect(computeReadingStats([1900])).toMatchObject({
    spreadMah: null,
    spreadPercent: null,
  });
});

test('no readings have no stats', () => {
  expect(computeReadingStats([])).toBeNull();
});
