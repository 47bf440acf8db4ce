import { MAX_TEXT_LENGTHS } from './model';
import { foldCase } from './text';

// A fixed locale keeps the recommendation's tie-break independent of the phone's language.
const labelCollator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'accent',
});

/** Orders labels case-insensitively, with digit runs by value: A2 before A10. */
export function compareLabels(left, right) {
  return labelCollator.compare(left, right);
}

/** Whether a set that is not retired, other than `excludedSetId`, has `label`. */
export function isLabelTaken(sets, label, excludedSetId) {
  const labelKey = foldCase(label);
  return sets.some(
    batterySet =>
      !batterySet.retired &&
      batterySet.id !== excludedSetId &&
      foldCase(batterySet.label) === labelKey,
  );
}

/**
 * A1 gives A2, B09 gives B10 and Spare gives Spare 2. The prefix is truncated to
 * fit the length limit.
 */
function incrementLabel(label) {
  const [, prefix, digits] = label.match(/^([\s\S]*?)(\d{0,9})$/);
  const suffix =
    digits === ''
      ? ' 2'
      : String(Number(digits) + 1).padStart(digits.length, '0');
  const maxPrefixLength = MAX_TEXT_LENGTHS.label - suffix.length;
  return Array.from(prefix).slice(0, maxPrefixLength).join('') + suffix;
}

export function getNextFreeLabel(sets, label) {
  let candidate = incrementLabel(label);
  while (isLabelTaken(sets, candidate)) {
    candidate = incrementLabel(candidate);
  }
  return candidate;
}
