// These queries use the array order of stateLogs, which stays correct when the clock is set back.
import { filterBySetId, removeDuplicates } from '../records';
import { foldCase } from '../text';

const MAX_RECENT_LOCATIONS = 8;

/** Returns distinct locations, newest first, with those of `setId` ahead of the rest. */
export function listRecentLocations(appData, setId) {
  const locatedLogs = appData.stateLogs
    .filter(stateLog => stateLog.locationNote !== null)
    .reverse();
  const orderedLogs = [...filterBySetId(locatedLogs, setId), ...locatedLogs];
  // Removing exact repeats first avoids a foldCase call per StateLog entry.
  const locations = new Set(orderedLogs.map(stateLog => stateLog.locationNote));
  return removeDuplicates(locations, foldCase).slice(0, MAX_RECENT_LOCATIONS);
}

/** Returns a set's completed in-use periods, newest first. */
export function listUsagePeriods(appData, setId) {
  const stateLogs = filterBySetId(appData.stateLogs, setId);
  const periods = [];
  stateLogs.forEach((startLog, index) => {
    const endLog = stateLogs[index + 1];
    if (startLog.toState === 'inUse' && endLog?.fromState === 'inUse') {
      periods.push({
        id: startLog.id,
        locationNote: startLog.locationNote,
        startedAt: startLog.at,
        endedAt: endLog.at,
      });
    }
  });
  return periods.reverse();
}
