import {
  listRecentLocations,
  listUsagePeriods,
} from '../../../src/domain/queries/locations';
import { buildAppData, buildStateLog } from '../../support/builders';

const buildLoggedData = (...logOverrides) =>
  buildAppData({ stateLogs: logOverrides.map(buildStateLog) });

test('recent locations start with those of the given set, newest first', () => {
  const appData = buildLoggedData(
    { locationNote: 'Clock' },
    { locationNote: 'Flash' },
    { setId: 'B2', locationNote: 'Mouse' },
    { locationNote: null },
  );

  expect(listRecentLocations(appData, 'A1')).toEqual([
    'Flash',
    'Clock',
    'Mouse',
  ]);
});

test('recent locations keep the newest spelling of a repeated location', () => {
  expect(
    listRecentLocations(
      buildLoggedData({ locationNote: 'clock' }, { locationNote: 'Clock' }),
      'A1',
    ),
  ).toEqual(['Clock']);
});

test('there are at most eight recent locations', () => {
  const appData = buildLoggedData(
    ...Array.from('abcdefghij', locationNote => ({ locationNote })),
  );

  expect(listRecentLocations(appData, 'A1')).toHaveLength(8);
});

test.each([
  ['later', '2027-01-05T00:00:00.000Z'],
  ['earlier, after a clock change', '2026-01-05T00:00:00.000Z'],
])('a usage period ends at the next entry when that is %s', (_, endedAt) => {
  const startedAt = '2027-01-01T00:00:00.000Z';
  const appData = buildLoggedData(
    { at: startedAt, locationNote: 'Clock' },
    { setId: 'B2' },
    { fromState: 'inUse', toState: 'queued', at: endedAt },
  );

  expect(listUsagePeriods(appData, 'A1')).toMatchObject([
    { locationNote: 'Clock', startedAt, endedAt },
  ]);
});

test('the current use is not a usage period', () => {
  expect(
    listUsagePeriods(buildLoggedData({ locationNote: 'Clock' }), 'A1'),
  ).toEqual([]);
});
