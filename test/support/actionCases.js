// One valid input per store action, for the data of buildActionCaseData.
import {
  buildAppData,
  buildBatterySet,
  buildChargeEvent,
  buildReadings,
  buildSetFields,
} from './builders';

export function buildActionCaseData() {
  return buildAppData({
    sets: [
      buildBatterySet({ label: 'A1' }),
      buildBatterySet({
        label: 'InUse',
        state: 'inUse',
        locationNote: 'Kitchen remote',
      }),
      buildBatterySet({ label: 'Queued', state: 'queued' }),
      buildBatterySet({ label: 'Retired', retired: true }),
    ],
    chargeEvents: [buildChargeEvent()],
    readings: buildReadings([1900, 1950]),
  });
}

export const UNDOABLE_ACTION_CASES = [
  ['markSetInUse', { setId: 'A1', locationNote: 'Bike light' }],
  ['enqueueSet', { setId: 'InUse' }],
  ['returnUnusedSet', { setId: 'InUse' }],
  ['swapSets', { outgoingSetId: 'InUse', incomingSetId: 'A1' }],
  ['recordCharge', { setId: 'Queued', mahByCell: [1800] }],
  ['addChargeEvent', { setId: 'A1' }],
  [
    'updateChargeEvent',
    {
      chargeEventId: 'charge-1',
      chargedAt: '2026-12-01T00:00:00.000Z',
      note: 'Edited',
      mahByCell: [null, 1700],
    },
  ],
  ['deleteChargeEvent', { chargeEventId: 'charge-1' }],
  ['updateReading', { readingId: 'charge-1-cell-1', mah: 1700 }],
  ['deleteReading', { readingId: 'charge-1-cell-1' }],
  ['retireSet', { setId: 'A1' }],
  ['restoreSet', { setId: 'Retired' }],
];

export const OTHER_ACTION_CASES = [
  ['createSet', buildSetFields()],
  ['updateSet', { setId: 'A1', label: 'A9' }],
  ['deleteSet', { setId: 'A1' }],
  ['updatePreferences', { defaultSizeFilter: 'AAA' }],
  ['replaceAppData', buildAppData()],
  ['eraseAppData', undefined],
];
