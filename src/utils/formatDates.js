// Each function takes timestamps as ISO strings, milliseconds or Dates, and formats in local time.
import moment from 'moment';
import { NO_BREAK_SPACE } from './formatNumbers';

function convertToMoment(timestamp) {
  // Passing a Date bypasses moment's slow string parser.
  return moment(new Date(timestamp));
}

export function formatDate(timestamp, pattern = 'MMM D, YYYY') {
  return convertToMoment(timestamp).format(pattern);
}

/** Omits the year for a date within the last ten months. The result does not break across lines. */
export function formatRecentDate(timestamp, today) {
  const monthCount = Math.abs(
    convertToMoment(today).diff(convertToMoment(timestamp), 'months'),
  );
  const date =
    monthCount < 10 ? formatDate(timestamp, 'MMM D') : formatDate(timestamp);
  return date.replace(/ /g, NO_BREAK_SPACE);
}

function isSameDay(left, right) {
  return convertToMoment(left).isSame(convertToMoment(right), 'day');
}

export function formatDateRange(startTime, endTime) {
  if (isSameDay(startTime, endTime)) {
    return formatDate(endTime);
  }
  const isSameYear =
    formatDate(startTime, 'YYYY') === formatDate(endTime, 'YYYY');
  const startDate = isSameYear
    ? formatDate(startTime, 'MMM D')
    : formatDate(startTime);
  return `${startDate} to ${formatDate(endTime)}`;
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
