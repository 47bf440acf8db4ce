// In these commands, mahByCell[0] is the reading of cell 1, and null means no reading.
import * as v from 'valibot';
import { getRecord, replaceRecord } from '../records';
import { chargeEventSchema, readingSchema } from '../schemas/records';

function omitEventReadings(readings, chargeEventId) {
  return readings.filter(reading => reading.chargeEventId !== chargeEventId);
}

/** Builds an event's readings. A cell that already has one keeps its id and createdAt. */
function buildEventReadings(
  appData,
  chargeEvent,
  mahByCell,
  { currentTime, generateId },
) {
  const { cellCount } = getRecord(appData.sets, chargeEvent.setId);
  if (mahByCell.length > cellCount) {
    throw new Error(
      `mahByCell is too long: length=${mahByCell.length}, cellCount=${cellCount}`,
    );
  }
  const savedReadings = appData.readings.filter(
    reading => reading.chargeEventId === chargeEvent.id,
  );

  return mahByCell
    .map((mah, offset) => ({ mah, cellIndex: offset + 1 }))
    .filter(({ mah }) => mah !== null)
    .map(({ mah, cellIndex }) => {
      const savedReading = savedReadings.find(
        reading => reading.cellIndex === cellIndex,
      );
      return v.parse(readingSchema, {
        id: savedReading?.id ?? generateId(),
        chargeEventId: chargeEvent.id,
        setId: chargeEvent.setId,
        cellIndex,
        mah,
        createdAt: savedReading?.createdAt ?? currentTime,
      });
    });
}

/** Adds a charge to a set's history and leaves the set's state unchanged. */
export function addChargeEvent(appData, input, context) {
  const {
    setId,
    chargedAt = context.currentTime,
    note,
    mahByCell = [],
  } = input;
  const chargeEvent = v.parse(chargeEventSchema, {
    id: context.generateId(),
    setId,
    chargedAt,
    note,
    createdAt: context.currentTime,
  });
  return {
    ...appData,
    chargeEvents: [...appData.chargeEvents, chargeEvent],
    readings: [
      ...appData.readings,
      ...buildEventReadings(appData, chargeEvent, mahByCell, context),
    ],
  };
}

export function updateChargeEvent(
  appData,
  { chargeEventId, chargedAt, note, mahByCell },
  context,
) {
  const chargeEvent = v.parse(chargeEventSchema, {
    ...getRecord(appData.chargeEvents, chargeEventId),
    chargedAt,
    note,
  });
  return {
    ...appData,
    chargeEvents: replaceRecord(appData.chargeEvents, chargeEvent),
    readings: [
      ...omitEventReadings(appData.readings, chargeEventId),
      ...buildEventReadings(appData, chargeEvent, mahByCell, context),
    ],
  };
}

export function deleteChargeEvent(appData, { chargeEventId }) {
  return {
    ...appData,
    chargeEvents: appData.chargeEvents.filter(
      chargeEvent => chargeEvent.id !== chargeEventId,
    ),
    readings: omitEventReadings(appData.readings, chargeEventId),
  };
}
