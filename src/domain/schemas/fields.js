// Field rules shared by forms, commands, load and import. Forms display the messages.
import * as v from 'valibot';
import {
  BATTERY_SIZES,
  CELL_COUNT_RANGE,
  LABEL_COLORS,
  MAX_TEXT_LENGTHS,
  RATED_MAH_RANGE,
  READING_MAH_RANGE,
  SET_STATES,
} from '../model';
import { countCharacters, normalizeText } from '../text';
import { normalizeTimestamp } from '../timestamps';

function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.check(
      text => countCharacters(text) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    ),
  );
}

/** Absent, null and blank values all parse to null. */
function createNullableTextSchema(maxLength) {
  return v.nullish(
    v.pipe(
      createTextSchema(maxLength),
      v.transform(text => (text === '' ? null : text)),
    ),
    null,
  );
}

function createIntegerSchema({ min, max }, unit) {
  return v.custom(
    value => Number.isInteger(value) && value >= min && value <= max,
    `Enter ${min} to ${max} ${unit}.`,
  );
}

export const idSchema = v.custom(id => typeof id === 'string' && id !== '');

// normalizeTimestamp returns null for an invalid timestamp, which the last step rejects.
export const timestampSchema = v.pipe(
  v.string(),
  v.transform(normalizeTimestamp),
  v.string(),
);

export const sizeSchema = v.picklist(BATTERY_SIZES);
export const colorSchema = v.picklist(LABEL_COLORS);
export const stateSchema = v.picklist(SET_STATES);

export const labelSchema = v.pipe(
  createTextSchema(MAX_TEXT_LENGTHS.label),
  v.nonEmpty('Enter a label.'),
);
export const brandSchema = createTextSchema(MAX_TEXT_LENGTHS.brand);
export const locationNoteSchema = createNullableTextSchema(
  MAX_TEXT_LENGTHS.locationNote,
);
export const noteSchema = createNullableTextSchema(MAX_TEXT_LENGTHS.note);

export const cellCountSchema = createIntegerSchema(CELL_COUNT_RANGE, 'cells');
export const ratedMahSchema = createIntegerSchema(RATED_MAH_RANGE, 'mAh');
export const readingMahSchema = createIntegerSchema(READING_MAH_RANGE, 'mAh');
