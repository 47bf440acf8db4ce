// Each function takes timestamps as ISO strings, milliseconds or Dates, and formats in local time.
import moment from 'moment';

function convertToMoment(timestamp) {
  // Passing a Date bypasses moment's slow string parser.
  return moment(new Date(timestamp));
}

export function formatDate(timestamp, pattern = 'MMM D, YYYY') {
  return convertToMoment(timestamp).format(pattern);
}

/** Omits the year when it equals the year of `referenceTime`. */
export function formatShortDate(timestamp, referenceTime) {
  const isSameYear = convertToMoment(timestamp).isSame(
    convertToMoment(referenceTime),
    'year',
  );
  return isSameYear ? formatDate(timestamp, 'MMM D') : formatDate(timestamp);
}

function isSameDay(left, right) {
  return convertToMoment(left).isSame(convertToMoment(right), 'day');
}

export function formatDateRange(startTime, endTime) {
  return isSameDay(startTime, endTime)
    ? formatDate(endTime)
    : `${formatShortDate(startTime, endTime)} to ${formatDate(endTime)}`;
}

/** Follows the locale's 12- or 24-hour clock. */
export function formatTime(timestamp) {
  return new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  }).format(new Date(timestamp));
}

export function formatDateTime(timestamp, today) {
  const date = isSameDay(timestamp, today) ? 'Today' : formatDate(timestamp);
  return `${date}, ${formatTime(timestamp)}`;
}
