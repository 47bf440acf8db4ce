import {
  enqueueSet,
  markSetInUse,
  recordCharge,
} from '../../../src/domain/commands/transitions';
import {
  findSwapCandidate,
  getRecommendedSets,
  getRotation,
} from '../../../src/domain/queries/rotation';
import {
  buildAppDataWithSets,
  buildBatterySet,
  buildChargeEvent,
  createIdGenerator,
} from '../../support/builders';

const OLDEST_TIME = '2026-01-01T00:00:00.000Z';

const getLabels = sets => sets.map(({ label }) => label);
const getRecommendedLabels = appData =>
  getLabels(getRecommendedSets(getRotation(appData)));

test('the set that has rested longest is recommended despite more cycles', () => {
  const appData = {
    ...buildAppDataWithSets(
      { label: 'A1' },
      { label: 'B2', stateChangedAt: OLDEST_TIME },
    ),
    chargeEvents: [buildChargeEvent({ setId: 'B2' })],
  };

  expect(getRecommendedLabels(appData)).toEqual(['B2']);
});

test('a tie in time goes to fewer cycles', () => {
  const appData = {
    ...buildAppDataWithSets({ label: 'A1' }, { label: 'B2' }),
    chargeEvents: [buildChargeEvent({ setId: 'A1' })],
  };

  expect(getRecommendedLabels(appData)).toEqual(['B2']);
});

test('a tie in cycles goes to the first label', () => {
  expect(
    getRecommendedLabels(
      buildAppDataWithSets({ label: 'A10' }, { label: 'a2' }),
    ),
  ).toEqual(['a2']);
});

test('each size has its own recommendation', () => {
  expect(
    getRecommendedLabels(
      buildAppDataWithSets({ label: 'T1', size: 'AAA' }, { label: 'A1' }),
    ),
  ).toEqual(['A1', 'T1']);
});

test.each([{ state: 'inUse' }, { state: 'queued' }, { retired: true }])(
  'a set with %j is not recommended',
  overrides => {
    expect(getRecommendedLabels(buildAppDataWithSets(overrides))).toEqual([]);
  },
);

test('the charge queue is oldest first', () => {
  const appData = buildAppDataWithSets(
    { label: 'A1', state: 'queued' },
    { label: 'B2', state: 'queued', stateChangedAt: OLDEST_TIME },
  );

  expect(getLabels(getRotation(appData).queued)).toEqual(['B2', 'A1']);
});

test('sets in use are in label order', () => {
  const appData = buildAppDataWithSets(
    { label: 'B2', state: 'inUse', stateChangedAt: OLDEST_TIME },
    { label: 'A1', state: 'inUse' },
  );

  expect(getLabels(getRotation(appData).inUse)).toEqual(['A1', 'B2']);
});

test('ten sets taken through three rounds are recommended in strict rotation', () => {
  const labels = ['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7', 'A8', 'A9', 'A10'];
  const generateId = createIdGenerator();
  const recommendedLabels = [];
  let appData = buildAppDataWithSets(
    ...labels.map(label => ({ label })).reverse(),
  );

  for (let day = 1; day <= 30; day += 1) {
    const [{ id, label }] = getRecommendedSets(getRotation(appData));
    const context = {
      currentTime: new Date(2027, 2, day).toISOString(),
      generateId,
    };
    recommendedLabels.push(label);
    for (const command of [markSetInUse, enqueueSet, recordCharge]) {
      appData = command(appData, { setId: id }, context);
    }
  }

  expect(recommendedLabels).toEqual([...labels, ...labels, ...labels]);
});

test.each([{ cellCount: 2 }, { size: 'AAA' }])(
  'an AA × 4 set is never offered a swap with %j',
  overrides => {
    const rotation = getRotation(
      buildAppDataWithSets({ label: 'B2', ...overrides }),
    );

    expect(findSwapCandidate(rotation, buildBatterySet())).toBeUndefined();
  },
);

test('the swap candidate is the first matching set in recommendation order', () => {
  const appData = buildAppDataWithSets(
    { label: 'Pair', cellCount: 2, stateChangedAt: OLDEST_TIME },
    { label: 'B2' },
    { label: 'Z9', stateChangedAt: OLDEST_TIME },
  );

  expect(findSwapCandidate(getRotation(appData), buildBatterySet()).label).toBe(
    'Z9',
  );
});
