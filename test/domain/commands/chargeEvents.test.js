import {
  addChargeEvent,
  deleteChargeEvent,
  updateChargeEvent,
} from '../../../src/domain/commands/chargeEvents';
import {
  buildAppData,
  buildAppDataWithReadings,
  buildAppDataWithSets,
  buildChargeEvent,
  buildCommandContext,
  buildReading,
  CURRENT_TIME,
} from '../../support/builders';

test('addChargeEvent skips cells without a reading', () => {
  const result = addChargeEvent(
    buildAppData(),
    { setId: 'A1', mahByCell: [null, 1950] },
    buildCommandContext(),
  );

  expect(result.readings).toEqual([
    {
      id: 'id-2',
      chargeEventId: 'id-1',
      setId: 'A1',
      cellIndex: 2,
      mah: 1950,
      createdAt: CURRENT_TIME,
    },
  ]);
});

test('addChargeEvent leaves the set unchanged', () => {
  const appData = buildAppDataWithSets({
    state: 'inUse',
    locationNote: 'Clock',
  });

  expect(
    addChargeEvent(appData, { setId: 'A1' }, buildCommandContext()).sets,
  ).toEqual(appData.sets);
});

test('addChargeEvent refuses more readings than cells', () => {
  const appData = buildAppDataWithSets({ cellCount: 1 });

  expect(() =>
    addChargeEvent(
      appData,
      { setId: 'A1', mahByCell: [1900, 1950] },
      buildCommandContext(),
    ),
  ).toThrow('mahByCell is too long');
});

describe('updateChargeEvent', () => {
  function runUpdate(savedMahValues, changes) {
    const input = {
      chargeEventId: 'charge-1',
      chargedAt: CURRENT_TIME,
      note: null,
      mahByCell: [],
      ...changes,
    };
    return updateChargeEvent(
      buildAppDataWithReadings(savedMahValues),
      input,
      buildCommandContext(),
    );
  }

  test('changes the existing event', () => {
    expect(runUpdate([], { note: 'Refresh' }).chargeEvents).toEqual([
      buildChargeEvent({ chargedAt: CURRENT_TIME, note: 'Refresh' }),
    ]);
  });

  test('keeps the identity of a changed reading', () => {
    expect(runUpdate([1900], { mahByCell: [1800] }).readings).toEqual([
      buildReading({ mah: 1800 }),
    ]);
  });

  test('adds the reading of a further cell', () => {
    expect(
      runUpdate([1900], { mahByCell: [1900, 1950] }).readings,
    ).toMatchObject([
      { mah: 1900 },
      { chargeEventId: 'charge-1', cellIndex: 2, mah: 1950 },
    ]);
  });

  test('deletes the reading of a cleared cell', () => {
    expect(
      runUpdate([1900, 1950], { mahByCell: [null, 1950] }).readings,
    ).toMatchObject([{ cellIndex: 2 }]);
  });
});

test('deleteChargeEvent removes the event with its readings', () => {
  expect(
    deleteChargeEvent(buildAppDataWithReadings([1900, 1950]), {
      chargeEventId: 'charge-1',
    }),
  ).toEqual(buildAppData());
});
