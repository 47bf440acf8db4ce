export const MISSING_VALUE = '—';
export const NO_BREAK_SPACE = '\u00A0';

/** Returns "1 cycle" or "2 cycles". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${count}${NO_BREAK_SPACE}${noun}${count === 1 ? '' : 's'}`;
}

/** `percent` is already rounded to one decimal by computePercent. */
export function formatPercent(percent) {
  return `${percent.toFixed(1)}${NO_BREAK_SPACE}%`;
}

export function formatMah(mah) {
  return `${mah}${NO_BREAK_SPACE}mAh`;
}

export function formatSignedNumber(value) {
  if (value === 0) {
    return '0';
  }
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatSetSize({ size, cellCount }) {
  return `${size} × ${cellCount}`;
}

export function formatCellCoverage(readingCount, cellCount) {
  return `${readingCount} of ${formatCount(cellCount, 'cell')}`;
}

export function formatRecordCounts(
  { setCount, chargeCount, readingCount },
  separator = ' · ',
) {
  return [
    formatCount(setCount, 'set'),
    formatCount(chargeCount, 'charge'),
    formatCount(readingCount, 'reading'),
  ].join(separator);
}
