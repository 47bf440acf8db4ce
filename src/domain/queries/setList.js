import { compareLabels } from '../labels';
import { createTextMatcher } from '../text';
import { listSetsWithCycleCount } from './counts';

/** Returns every set with its cycleCount, in label order, retired sets last. */
export function listSetsByLabel(appData) {
  return listSetsWithCycleCount(appData).sort(
    (left, right) =>
      Number(left.retired) - Number(right.retired) ||
      compareLabels(left.label, right.label),
  );
}

/** `query` is matched against label, brand and locationNote. */
export function filterSets(sets, { sizeFilter, includesRetired, query }) {
  const matchesQuery = createTextMatcher(query);
  return sets.filter(
    ({ size, retired, label, brand, locationNote }) =>
      (sizeFilter === 'All' || size === sizeFilter) &&
      (includesRetired || !retired) &&
      matchesQuery(`${label} ${brand} ${locationNote ?? ''}`),
  );
}
