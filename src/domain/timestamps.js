const ZONED_TIMESTAMP =
  /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(?:Z|([+-](?:[01]\d|2[0-3]))(?::?([0-5]\d))?)$/;
// toISOString() format with a day that its month has in every year.
const NORMALIZED_TIMESTAMP =
  /^\d{4}-(?!02-29|02-3|(0[469]|11)-31)(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const FOUR_DIGIT_YEAR = /^\d{4}-/;

/**
 * Converts an ISO 8601 timestamp with `Z` or an offset to toISOString() format.
 * Returns null for other text and for an impossible date.
 */
export function normalizeTimestamp(text) {
  // Date conversion of every stored timestamp would take half of the load time.
  if (NORMALIZED_TIMESTAMP.test(text)) {
    return text;
  }
  // RFC 3339 allows a space instead of T, and lowercase letters.
  const match = ZONED_TIMESTAMP.exec(text.toUpperCase().replace(' ', 'T'));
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
