import * as v from 'valibot';
import { getRecord, replaceRecord } from '../records';
import { readingSchema } from '../schemas/records';

export function updateReading(appData, { readingId, mah }) {
  const reading = v.parse(readingSchema, {
    ...getRecord(appData.readings, readingId),
    mah,
  });
  return { ...appData, readings: replaceRecord(appData.readings, reading) };
}

export function deleteReading(appData, { readingId }) {
  return {
    ...appData,
    readings: appData.readings.filter(reading => reading.id !== readingId),
  };
}
