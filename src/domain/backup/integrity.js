import { foldCase } from '../text';
import InvalidDataError from './InvalidDataError';

function indexByUniqueId(appData, collection) {
  const recordsById = new Map();
  appData[collection].forEach((record, index) => {
    if (recordsById.has(record.id)) {
      throw new InvalidDataError('duplicateId', { collection, index });
    }
    recordsById.set(record.id, record);
  });
  return recordsById;
}

function assertUniqueActiveLabels(sets) {
  const labelKeys = new Set();
  for (const { label } of sets.filter(batterySet => !batterySet.retired)) {
    const labelKey = foldCase(label);
    if (labelKeys.has(labelKey)) {
      throw new InvalidDataError('duplicateLabel', { value: label });
    }
    labelKeys.add(labelKey);
  }
}

function assertSetsExist(appData, collection, setsById) {
  const index = appData[collection].findIndex(
    record => !setsById.has(record.setId),
  );
  if (index !== -1) {
    throw new InvalidDataError('missingSet', { collection, index });
  }
}

function assertReadingsConsistent(readings, setsById, chargeEventsById) {
  const cellKeys = new Set();
  readings.forEach(({ chargeEventId, setId, cellIndex }, index) => {
    const details = { collection: 'readings', index };
    const chargeEvent = chargeEventsById.get(chargeEventId);
    if (!chargeEvent) {
      throw new InvalidDataError('missingChargeEvent', details);
    }
    if (chargeEvent.setId !== setId) {
      throw new InvalidDataError('setMismatch', details);
    }
    if (cellIndex > setsById.get(setId).cellCount) {
      throw new InvalidDataError('cellIndexOutOfRange', details);
    }
    const cellKey = `${cellIndex} ${chargeEventId}`;
    if (cellKeys.has(cellKey)) {
      throw new InvalidDataError('duplicateReading', details);
    }
    cellKeys.add(cellKey);
  });
}

/** Checks the rules that span records. `appData` must already match appDataSchema. */
export function assertIntegrity(appData) {
  const setsById = indexByUniqueId(appData, 'sets');
  const chargeEventsById = indexByUniqueId(appData, 'chargeEvents');
  indexByUniqueId(appData, 'readings');
  indexByUniqueId(appData, 'stateLogs');

  assertUniqueActiveLabels(appData.sets);
  assertSetsExist(appData, 'chargeEvents', setsById);
  assertSetsExist(appData, 'readings', setsById);
  assertSetsExist(appData, 'stateLogs', setsById);
  assertReadingsConsistent(appData.readings, setsById, chargeEventsById);
}
