import { BRAND_PRESETS } from '../brandPresets';
import { LABEL_COLORS } from '../model';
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
  const userSets = sets
    .filter(batterySet => batterySet.size === size && batterySet.brand !== '')
    .reverse();
  const presets = BRAND_PRESETS.flatMap(preset =>
    preset[size].map(ratedMah => ({ brand: preset.brand, ratedMah })),
  );

  const suggestionsByKey = new Map();
  for (const { brand, ratedMah } of [...userSets, ...presets]) {
    const suggestionKey = `${ratedMah} ${foldCase(brand)}`;
    if (!suggestionsByKey.has(suggestionKey)) {
      suggestionsByKey.set(suggestionKey, { brand, ratedMah });
    }
  }
  return [...suggestionsByKey.values()];
}

export function filterBrandSuggestions(suggestions, query) {
  const matchesQuery = createTextMatcher(query);
  return suggestions.filter(suggestion => matchesQuery(suggestion.brand));
}
