import { BRAND_PRESETS } from '../brandPresets';
import { LABEL_COLORS } from '../model';
import { removeDuplicates } from '../records';
import { createTextMatcher, foldCase } from '../text';

/** Counts only sets that are not retired. A tie goes to the earlier palette color. */
export function getLeastUsedColor(sets) {
  const usageCounts = LABEL_COLORS.map(
    color =>
      sets.filter(
        batterySet => !batterySet.retired && batterySet.color === color,
      ).length,
  );
  return LABEL_COLORS[usageCounts.indexOf(Math.min(...usageCounts))];
}

/**
 * Returns distinct { brand, ratedMah } pairs for `size`: the user's, newest first,
 * then the presets.
 */
export function listBrandSuggestions(sets, size) {
  const userSuggestions = sets
    .filter(batterySet => batterySet.size === size && batterySet.brand !== '')
    .map(({ brand, ratedMah }) => ({ brand, ratedMah }))
    .reverse();
  const presets = BRAND_PRESETS.flatMap(preset =>
    preset[size].map(ratedMah => ({ brand: preset.brand, ratedMah })),
  );

  return removeDuplicates(
    [...userSuggestions, ...presets],
    ({ brand, ratedMah }) => `${ratedMah} ${foldCase(brand)}`,
  );
}

export function filterBrandSuggestions(suggestions, query) {
  const matchesQuery = createTextMatcher(query);
  return suggestions.filter(suggestion => matchesQuery(suggestion.brand));
}
