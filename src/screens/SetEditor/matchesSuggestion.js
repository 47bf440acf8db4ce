/** Whether the typed `brand` and `ratedMah`, both strings, equal those of `suggestion`. */
export function matchesSuggestion({ brand, ratedMah }, suggestion) {
  return brand === suggestion.brand && ratedMah === String(suggestion.ratedMah);
}
