import { MAX_BACKUP_MEGABYTES } from '../domain/backup/jsonFormat';
import {
  BATTERY_SIZES,
  CELL_COUNT_RANGE,
  LABEL_COLORS,
  MAX_TEXT_LENGTHS,
  RATED_MAH_RANGE,
  READING_MAH_RANGE,
  SET_STATES,
} from '../domain/model';

const MAX_QUOTED_LENGTH = 40;
const RECORD_NAMES = {
  sets: 'Set',
  chargeEvents: 'Charge',
  readings: 'Reading',
  stateLogs: 'History entry',
};
const TIMESTAMP_FIELD = /^at$|At$/;

const RANGES = {
  cellCount: CELL_COUNT_RANGE,
  cellIndex: CELL_COUNT_RANGE,
  ratedMah: RATED_MAH_RANGE,
  mah: READING_MAH_RANGE,
};
const OPTIONS = {
  size: BATTERY_SIZES,
  color: LABEL_COLORS,
  state: SET_STATES,
  fromState: SET_STATES,
  toState: SET_STATES,
};

function formatRequirement(field) {
  if (field in RANGES) {
    return `It needs a whole number from ${RANGES[field].min} to ${RANGES[field].max}.`;
  }
  if (field in OPTIONS) {
    return `It needs one of ${OPTIONS[field].join(', ')}.`;
  }
  if (field in MAX_TEXT_LENGTHS) {
    return `It needs text of up to ${MAX_TEXT_LENGTHS[field]} characters.`;
  }
  return TIMESTAMP_FIELD.test(field)
    ? 'It needs a real date and time with a time zone.'
    : '';
}

function formatRecordName({ collection, index }) {
  return collection === 'preferences'
    ? 'The preferences section'
    : `${RECORD_NAMES[collection]} ${index + 1}`;
}

function formatValue(value) {
  if (typeof value !== 'string') {
    return String(value);
  }
  return value.length > MAX_QUOTED_LENGTH
    ? `“${value.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${value}”`;
}

function formatInvalidValue(details) {
  const { field, value } = details;
  if (field === undefined) {
    return `${formatRecordName(details)} is not a record.`;
  }
  const valueText = value === undefined ? '' : `: ${formatValue(value)}`;
  return `${formatRecordName(details)} has an invalid “${field}”${valueText}. ${formatRequirement(field)}`.trim();
}

/** Keyed by InvalidDataError.code. */
const FORMATTERS = {
  fileTooLarge: () => `The file is larger than ${MAX_BACKUP_MEGABYTES} MB.`,
  invalidEncoding: () => 'The file is not UTF-8 text.',
  invalidJson: () => 'The file is not JSON, or is incomplete.',
  newerVersion: () =>
    'It was saved by a newer version of Rotacell. Update the app first.',
  unknownFormat: ({ collection }) =>
    collection
      ? `The file has no “${collection}” section.`
      : 'The file is not a Rotacell backup.',
  missingField: details =>
    `${formatRecordName(details)} has no “${details.field}”.`,
  invalidValue: formatInvalidValue,
  duplicateId: details =>
    `${formatRecordName(details)} has the same id as an earlier one.`,
  duplicateLabel: ({ value }) =>
    `Two sets that are not retired have the label “${value}”.`,
  missingSet: details =>
    `${formatRecordName(details)} belongs to a set that is not in the file.`,
  missingChargeEvent: details =>
    `${formatRecordName(details)} belongs to a charge that is not in the file.`,
  setMismatch: details =>
    `${formatRecordName(details)} belongs to a different set than its charge.`,
  cellIndexOutOfRange: details =>
    `${formatRecordName(details)} is for a cell that its set does not have.`,
  duplicateReading: details =>
    `${formatRecordName(details)} repeats a cell within one charge.`,
};

/** Names the cause of a failed load or import. Any other code is an I/O error. */
export function formatDataError(error) {
  return (
    FORMATTERS[error.code]?.(error.details) ?? 'The file could not be read.'
  );
}
