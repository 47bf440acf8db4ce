import { formatCount, NO_BREAK_SPACE } from './formatNumbers';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Largest first. A unit applies from `minDayCount` upward. */
const UNITS = [
  { name: 'year', abbreviation: 'yr', dayCount: 365, minDayCount: 730 },
  { name: 'month', abbreviation: 'mo', dayCount: 30.4, minDayCount: 63 },
  { name: 'week', abbreviation: 'wk', dayCount: 7, minDayCount: 21 },
  { name: 'day', dayCount: 1, minDayCount: 0 },
];

export function getStartOfDay(timestamp) {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

/** Counts local calendar days. Returns 0 when `endTime` is earlier, as after a clock change. */
export function countElapsedDays(startTime, endTime) {
  const elapsedMs = getStartOfDay(endTime) - getStartOfDay(startTime);
  return Math.max(0, Math.round(elapsedMs / MILLISECONDS_PER_DAY));
}

export function formatDuration(dayCount, { isAbbreviated = false } = {}) {
  const unit = UNITS.find(({ minDayCount }) => dayCount >= minDayCount);
  const unitCount = Math.floor(dayCount / unit.dayCount);
  return isAbbreviated && unit.abbreviation
    ? `${unitCount}${NO_BREAK_SPACE}${unit.abbreviation}`
    : formatCount(unitCount, unit.name);
}

/** Returns "today", "9 days" or "5 wk". */
export function formatAge(startTime, today) {
  const dayCount = countElapsedDays(startTime, today);
  return dayCount === 0
    ? 'today'
    : formatDuration(dayCount, { isAbbreviated: true });
}

/** Returns "since today" or "for 5 weeks". */
export function formatAgePhrase(startTime, today) {
  const dayCount = countElapsedDays(startTime, today);
  return dayCount === 0 ? 'since today' : `for ${formatDuration(dayCount)}`;
}
