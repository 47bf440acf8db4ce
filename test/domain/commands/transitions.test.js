import * as transitions from '../../../src/domain/commands/transitions';
import {
  buildAppDataWithSets,
  buildCommandContext,
  CURRENT_TIME,
} from '../../support/builders';

function runTransition(commandName, setOverrides, input) {
  return transitions[commandName](
    buildAppDataWithSets(setOverrides),
    { setId: 'A1', ...input },
    buildCommandContext(),
  );
}

describe.each([
  ['markSetInUse', 'ready', 'inUse'],
  ['enqueueSet', 'inUse', 'queued'],
  ['enqueueSet', 'ready', 'queued'],
  ['recordCharge', 'queued', 'ready'],
  ['returnUnusedSet', 'inUse', 'ready'],
])('%s from %s', (commandName, fromState, toState) => {
  test(`moves the set to ${toState} at the current time`, () => {
    expect(
      runTransition(commandName, { state: fromState }).sets[0],
    ).toMatchObject({ state: toState, stateChangedAt: CURRENT_TIME });
  });

  test('writes a StateLog entry', () => {
    expect(runTransition(commandName, { state: fromState }).stateLogs).toEqual([
      {
        id: 'id-1',
        setId: 'A1',
        fromState,
        toState,
        at: CURRENT_TIME,
        locationNote: null,
      },
    ]);
  });

  test('is refused for a retired set', () => {
    expect(() =>
      runTransition(commandName, { state: fromState, retired: true }),
    ).toThrow('Invalid transition');
  });
});

test.each([
  ['markSetInUse', 'inUse'],
  ['markSetInUse', 'queued'],
  ['enqueueSet', 'queued'],
  ['recordCharge', 'ready'],
  ['recordCharge', 'inUse'],
  ['returnUnusedSet', 'ready'],
  ['returnUnusedSet', 'queued'],
])('%s is refused from %s', (commandName, state) => {
  expect(() => runTransition(commandName, { state })).toThrow(
    'Invalid transition',
  );
});

test.each(['sets', 'stateLogs'])(
  'markSetInUse stores the trimmed location in %s',
  collection => {
    const result = runTransition(
      'markSetInUse',
      {},
      { locationNote: ' Kitchen remote ' },
    );

    expect(result[collection][0].locationNote).toBe('Kitchen remote');
  },
);

test('markSetInUse stores a blank location as null', () => {
  expect(
    runTransition('markSetInUse', {}, { locationNote: ' ' }).sets[0]
      .locationNote,
  ).toBeNull();
});

test.each(['enqueueSet', 'returnUnusedSet'])(
  '%s clears locationNote',
  commandName => {
    expect(
      runTransition(commandName, {
        state: 'inUse',
        locationNote: 'Kitchen remote',
      }).sets[0].locationNote,
    ).toBeNull();
  },
);

test('returnUnusedSet adds no cycle', () => {
  expect(
    runTransition('returnUnusedSet', { state: 'inUse' }).chargeEvents,
  ).toEqual([]);
});

test('recordCharge dates the charge now by default', () => {
  expect(
    runTransition('recordCharge', { state: 'queued' }).chargeEvents,
  ).toMatchObject([{ setId: 'A1', chargedAt: CURRENT_TIME }]);
});

test('a back-dated recordCharge changes state at the time of the save', () => {
  const result = runTransition(
    'recordCharge',
    { state: 'queued' },
    { chargedAt: '2026-06-01T00:00:00.000Z' },
  );

  expect(result.sets[0].stateChangedAt).toBe(CURRENT_TIME);
});

describe('swapSets', () => {
  function runSwap(outgoingOverrides, incomingOverrides) {
    const appData = buildAppDataWithSets(
      { state: 'inUse', locationNote: 'Flash', ...outgoingOverrides },
      { label: 'B2', ...incomingOverrides },
    );
    return transitions.swapSets(
      appData,
      { outgoingSetId: 'A1', incomingSetId: 'B2' },
      buildCommandContext(),
    );
  }

  test('moves the location to the incoming set', () => {
    expect(runSwap().sets).toMatchObject([
      { state: 'queued', locationNote: null },
      { state: 'inUse', locationNote: 'Flash' },
    ]);
  });

  test('writes both StateLog entries', () => {
    expect(runSwap().stateLogs).toMatchObject([
      { setId: 'A1', toState: 'queued' },
      { setId: 'B2', toState: 'inUse', locationNote: 'Flash' },
    ]);
  });

  test.each([{ size: 'AAA' }, { cellCount: 2 }, { state: 'queued' }])(
    'refuses an incoming set with %j',
    overrides => {
      expect(() => runSwap({}, overrides)).toThrow('Invalid');
    },
  );

  test('refuses an outgoing set that is not in use', () => {
    expect(() => runSwap({ state: 'ready' })).toThrow('Invalid swap');
  });
});
