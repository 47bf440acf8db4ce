import {
  deleteReading,
  updateReading,
} from '../../../src/domain/commands/readings';
import { buildAppDataWithReadings } from '../../support/builders';

const readingId = 'charge-1-cell-1';

test('updateReading changes one reading', () => {
  expect(
    updateReading(buildAppDataWithReadings([1900, 1950]), {
      readingId,
      mah: 1800,
    }),
  ).toEqual(buildAppDataWithReadings([1800, 1950]));
});

test('updateReading refuses a value out of range', () => {
  expect(() =>
    updateReading(buildAppDataWithReadings([1900]), { readingId, mah: 6001 }),
  ).toThrow('1 to 6000');
});

test('deleteReading keeps the charge', () => {
  expect(
    deleteReading(buildAppDataWithReadings([1900]), { readingId }),
  ).toEqual(buildAppDataWithReadings([]));
});
