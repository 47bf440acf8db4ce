const ZONED_TIMESTAMP =
  /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(?:Z|([+-](?:[01]\d|2[0-3]))(?::?([0-5]\d))?)$/;
const FOUR_DIGIT_YEAR = /^\d{4}-/;

/**
 * Converts an ISO 8601 timestamp with `Z` or an offset to toISOString() format.
 * Returns null for other text and for an impossible date.
 */
export function normalizeTimestamp(text) {
  const match = ZONED_TIMESTAMP.exec(text);
  if (!match) {
    return null;
  }
  const [
    ,
    dateAndMinute,
    seconds = '00',
    fraction = '',
    offsetHours = '+00',
    offsetMinutes = '00',
  ] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const localTime = `${dateAndMinute}:${seconds}.${milliseconds}`;

  // Date accepts 30 February, and on Hermes month 13; neither survives a round trip.
  if (new Date(`${localTime}Z`).toJSON() !== `${localTime}Z`) {
    return null;
  }
  const timestamp = new Date(
    `${localTime}${offsetHours}:${offsetMinutes}`,
  ).toISOString();
  return FOUR_DIGIT_YEAR.test(timestamp) ? timestamp : null;
}

/** Orders normalized timestamps, whose text order equals their time order. */
export function compareTimestamps(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
