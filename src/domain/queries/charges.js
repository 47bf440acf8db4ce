// A "charge" is a ChargeEvent joined with its `readings` and their `stats`.
import { listCellIndexes } from '../model';
import { filterBySetId, groupRecords } from '../records';
import { computePercent, computeReadingStats } from '../statistics';
import { compareTimestamps } from '../timestamps';

function compareChargeEvents(left, right) {
  return (
    compareTimestamps(left.chargedAt, right.chargedAt) ||
    compareTimestamps(left.createdAt, right.createdAt)
  );
}

/** Returns the charges of `chargeEvents`, oldest first. `stats` is null without readings. */
export function joinCharges(chargeEvents, allReadings) {
  const readingsByEventId = groupRecords(allReadings, 'chargeEventId');
  return [...chargeEvents].sort(compareChargeEvents).map(chargeEvent => {
    const readings = readingsByEventId.get(chargeEvent.id) ?? [];
    const stats = computeReadingStats(readings.map(reading => reading.mah));
    return { ...chargeEvent, readings, stats };
  });
}

/** Returns one set's charges, newest first, the order that the functions below expect. */
export function listCharges(appData, setId) {
  return joinCharges(
    filterBySetId(appData.chargeEvents, setId),
    filterBySetId(appData.readings, setId),
  ).reverse();
}

function findCellReading(charge, cellIndex) {
  return charge?.readings.find(reading => reading.cellIndex === cellIndex);
}

function findLatestMah(charges, cellIndex) {
  const measuredCharge = charges.find(charge =>
    findCellReading(charge, cellIndex),
  );
  return findCellReading(measuredCharge, cellIndex)?.mah ?? null;
}

/** Returns one mAh value or null per cell. `charge` may be undefined. */
export function getMahByCell(charge, cellCount) {
  return listCellIndexes(cellCount).map(
    cellIndex => findCellReading(charge, cellIndex)?.mah ?? null,
  );
}

/** The capacity values come from `measuredCharge`, the newest charge with a reading. */
export function computeSetStats(batterySet, charges) {
  const measuredCharge = charges.find(charge => charge.stats !== null);
  const stats = measuredCharge?.stats;
  return {
    cycleCount: charges.length,
    lastChargedAt: charges[0]?.chargedAt ?? null,
    measuredCharge,
    latestAverage: stats?.averageMah ?? null,
    ratedPercent: stats
      ? computePercent(stats.averageMah, batterySet.ratedMah)
      : null,
    spreadMah: stats?.spreadMah ?? null,
    spreadPercent: stats?.spreadPercent ?? null,
  };
}

/**
 * Returns each cell's reading in `measuredCharge` and its difference from that
 * charge's average.
 */
export function listCellDifferences(measuredCharge, cellCount) {
  return getMahByCell(measuredCharge, cellCount).map((mah, offset) => ({
    cellIndex: offset + 1,
    mah,
    differenceMah: mah === null ? null : mah - measuredCharge.stats.averageMah,
  }));
}

/** Returns one cell's readings, newest first, each with its charge's chargedAt. */
export function listCellReadings(charges, cellIndex) {
  return charges.flatMap(charge => {
    const reading = findCellReading(charge, cellIndex);
    return reading ? [{ ...reading, chargedAt: charge.chargedAt }] : [];
  });
}

/**
 * Locates an unsaved or edited `draft` ({ id, chargedAt, createdAt }) among `charges`:
 * its cycle number, and each cell's latest earlier reading or null.
 */
export function getChargePosition(charges, draft, cellCount) {
  const earlierCharges = charges.filter(
    charge => charge.id !== draft.id && compareChargeEvents(charge, draft) <= 0,
  );
  return {
    cycleNumber: earlierCharges.length + 1,
    previousMahByCell: listCellIndexes(cellCount).map(cellIndex =>
      findLatestMah(earlierCharges, cellIndex),
    ),
  };
}
