import { formatDate, formatTime } from '../../utils/formatDates';
import { getStartOfDay } from '../../utils/formatDuration';

const REQUESTED_TICK_COUNT = 6;
const MIN_LABEL_GAP = 10;
/** An upper bound for the average glyph width of AXIS_FONT. */
const CHARACTER_WIDTH = 7;

const isStartOfMinute = date =>
  date.getSeconds() === 0 && date.getMilliseconds() === 0;
const isStartOfDay = date => getStartOfDay(date) === date.getTime();
const isStartOfMonth = date => isStartOfDay(date) && date.getDate() === 1;
const isStartOfYear = date => isStartOfMonth(date) && date.getMonth() === 0;

/** Uses the coarsest unit that distinguishes `dates`, and names the year wherever it changes. */
function formatTickLabel(date, index, dates) {
  if (dates.length > 1 && dates.every(isStartOfYear)) {
    return formatDate(date, 'YYYY');
  }
  if (dates.every(isStartOfMonth)) {
    const isNewYear = date.getFullYear() !== dates[index - 1]?.getFullYear();
    return formatDate(date, isNewYear ? 'MMM YYYY' : 'MMM');
  }
  return isStartOfDay(date) ? formatDate(date, 'MMM D') : formatTime(date);
}

/** Centers a label on its date, and shifts it only as far as needed to stay inside the chart. */
function buildTick(label, dateX, chartWidth) {
  const halfWidth = (label.length * CHARACTER_WIDTH) / 2;
  const x = Math.min(Math.max(dateX, halfWidth), chartWidth - halfWidth);
  return { label, dateX, x, left: x - halfWidth, right: x + halfWidth };
}

function hasOverlap(ticks) {
  return ticks
    .slice(1)
    .some((tick, index) => tick.left - ticks[index].right < MIN_LABEL_GAP);
}

/** Returns evenly spaced ticks of a d3 time scale whose labels do not overlap. */
export function computeTimeTicks(timeScale, chartWidth) {
  const [startDate, endDate] = timeScale.domain();
  const candidateDates =
    startDate < endDate
      ? timeScale.ticks(REQUESTED_TICK_COUNT).filter(isStartOfMinute)
      : [];

  for (let stride = 1; stride <= candidateDates.length; stride += 1) {
    const ticks = candidateDates
      .filter((_, index) => index % stride === 0)
      .map((date, index, dates) =>
        buildTick(
          formatTickLabel(date, index, dates),
          timeScale(date),
          chartWidth,
        ),
      );
    if (!hasOverlap(ticks)) {
      return ticks;
    }
  }
  return [buildTick(formatDate(startDate), timeScale(startDate), chartWidth)];
}
