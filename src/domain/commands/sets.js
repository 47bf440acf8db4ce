import * as v from 'valibot';
import { isLabelTaken } from '../labels';
import { hasReadings } from '../queries/counts';
import { getRecord, replaceRecord } from '../records';
import { batterySetSchema } from '../schemas/records';

function parseBatterySet(appData, candidate) {
  const batterySet = v.parse(batterySetSchema, candidate);
  if (
    !batterySet.retired &&
    isLabelTaken(appData.sets, batterySet.label, batterySet.id)
  ) {
    throw new Error(`Duplicate active label: label=${batterySet.label}`);
  }
  return batterySet;
}

/** Applies `changes` to one set, validates the result and updates updatedAt. */
export function patchSet(appData, setId, changes, { currentTime }) {
  const batterySet = parseBatterySet(appData, {
    ...getRecord(appData.sets, setId),
    ...changes,
    updatedAt: currentTime,
  });
  return { ...appData, sets: replaceRecord(appData.sets, batterySet) };
}

/** `fields` holds label, size, cellCount, brand, ratedMah and color. */
export function createSet(appData, fields, { currentTime, generateId }) {
  const batterySet = parseBatterySet(appData, {
    ...fields,
    id: generateId(),
    state: 'ready',
    locationNote: null,
    stateChangedAt: currentTime,
    retired: false,
    createdAt: currentTime,
    updatedAt: currentTime,
  });
  return { ...appData, sets: [...appData.sets, batterySet] };
}

/** `fields` holds any of createSet's fields. */
export function updateSet(appData, { setId, ...fields }, context) {
  const { cellCount } = getRecord(appData.sets, setId);
  const isCellCountChanged =
    'cellCount' in fields && fields.cellCount !== cellCount;
  if (isCellCountChanged && hasReadings(appData, setId)) {
    throw new Error(
      `cellCount is immutable while readings exist: setId=${setId}`,
    );
  }
  return patchSet(appData, setId, fields, context);
}

export function retireSet(appData, { setId }, context) {
  return patchSet(appData, setId, { retired: true }, context);
}

export function restoreSet(appData, { setId }, context) {
  return patchSet(appData, setId, { retired: false }, context);
}

export function deleteSet(appData, { setId }) {
  const belongsToOtherSet = record => record.setId !== setId;
  return {
    ...appData,
    sets: appData.sets.filter(batterySet => batterySet.id !== setId),
    chargeEvents: appData.chargeEvents.filter(belongsToOtherSet),
    readings: appData.readings.filter(belongsToOtherSet),
    stateLogs: appData.stateLogs.filter(belongsToOtherSet),
  };
}
