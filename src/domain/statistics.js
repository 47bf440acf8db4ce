/** Divides non-negative integers and rounds half up, free of floating-point error. */
function divideRounded(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Returns `part` as a percentage of `whole`, rounded half up to one decimal. */
export function computePercent(part, whole) {
  return divideRounded(part * 1000, whole) / 10;
}

/** Summarizes one charge's readings. Returns null for none; the spread needs two. */
export function computeReadingStats(mahValues) {
  const readingCount = mahValues.length;
  if (readingCount === 0) {
    return null;
  }
  const totalMah = mahValues.reduce((sum, mah) => sum + mah, 0);
  const averageMah = divideRounded(totalMah, readingCount);
  const minMah = Math.min(...mahValues);
  const maxMah = Math.max(...mahValues);
  const spreadMah = readingCount >= 2 ? maxMah - minMah : null;
  const spreadPercent =
    spreadMah === null ? null : computePercent(spreadMah, averageMah);
  return { readingCount, averageMah, minMah, maxMah, spreadMah, spreadPercent };
}
