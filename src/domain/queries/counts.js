import { filterBySetId, groupRecords } from '../records';

export function countRecords(appData) {
  return {
    setCount: appData.sets.length,
    chargeCount: appData.chargeEvents.length,
    readingCount: appData.readings.length,
  };
}

export function countSetRecords(appData, setId) {
  return {
    chargeCount: filterBySetId(appData.chargeEvents, setId).length,
    readingCount: filterBySetId(appData.readings, setId).length,
  };
}

export function hasReadings(appData, setId) {
  return appData.readings.some(reading => reading.setId === setId);
}

/** Returns a copy of every set with its derived cycleCount. */
export function listSetsWithCycleCount(appData) {
  const chargeEventsBySetId = groupRecords(appData.chargeEvents, 'setId');
  return appData.sets.map(batterySet => ({
    ...batterySet,
    cycleCount: chargeEventsBySetId.get(batterySet.id)?.length ?? 0,
  }));
}
