import { countCharacters } from '../domain/text';

const MAX_SHORT_LABEL_LENGTH = 11;
const MAX_SHORT_LOCATION_LENGTH = 28;

/** Whether a set's label or location needs the full width of its row. */
export function hasLongText({ label, locationNote }) {
  return (
    countCharacters(label) > MAX_SHORT_LABEL_LENGTH ||
    countCharacters(locationNote ?? '') > MAX_SHORT_LOCATION_LENGTH
  );
}
