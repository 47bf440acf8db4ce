import Papa from 'papaparse';
import { joinCharges } from '../queries/charges';
import { listSetsByLabel } from '../queries/setList';
import { groupRecords } from '../records';

const HEADER_ROW = [
  'Set',
  'Size',
  'Brand',
  'Rated mAh',
  'Date',
  'Time',
  'Cell',
  'mAh',
  'Note',
];

// Excel reads a CSV file as UTF-8 only when it starts with a BOM.
const BOM = '\uFEFF';

const MONTH_NAME_PATTERN =
  '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?';

// Text that a spreadsheet would evaluate or convert.
const CONVERTIBLE_TEXT_PATTERNS = [
  /^[=+\-@]/, // formula: =1+1
  /^(?=.*\d)[\d\s.,:/()%$€£-]+(e[+-]?\d+|[ap]m| [ap])?$/i, // number, date or time: 007, 1-2, 1E3
  new RegExp(`^(?=.*\\d)[\\d\\s./-]*${MONTH_NAME_PATTERN}[\\d\\s.,/-]*$`, 'i'), // date: Mar 1
  /^(true|false)$/i,
];

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
function escapeUserText(text) {
  return CONVERTIBLE_TEXT_PATTERNS.some(pattern => pattern.test(text))
    ? `'${text}`
    : text;
}

/**
 * Returns ['YYYY-MM-DD', 'HH:mm'] in the local time zone. moment is too slow to
 * call per record.
 */
function formatLocalDateAndTime(timestamp) {
  const date = new Date(timestamp);
  const shiftedDate = new Date(
    date.getTime() - date.getTimezoneOffset() * 60 * 1000,
  );
  const [localDate, localTime] = shiftedDate.toISOString().split('T');
  return [localDate, localTime.slice(0, 'HH:mm'.length)];
}

function buildChargeRows(setColumns, charge) {
  const leadingColumns = [
    ...setColumns,
    ...formatLocalDateAndTime(charge.chargedAt),
  ];
  const note = escapeUserText(charge.note ?? '');
  if (charge.readings.length === 0) {
    return [[...leadingColumns, '', '', note]];
  }
  return [...charge.readings]
    .sort((left, right) => left.cellIndex - right.cellIndex)
    .map(reading => [...leadingColumns, reading.cellIndex, reading.mah, note]);
}

/** Returns a row per reading and per charge without readings, by set, oldest charge first. */
export function serializeCsv(appData) {
  const charges = joinCharges(appData.chargeEvents, appData.readings);
  const chargesBySetId = groupRecords(charges, 'setId');
  const rows = listSetsByLabel(appData).flatMap(
    ({ id, label, size, brand, ratedMah }) => {
      const setColumns = [
        escapeUserText(label),
        size,
        escapeUserText(brand),
        ratedMah,
      ];
      return (chargesBySetId.get(id) ?? []).flatMap(charge =>
        buildChargeRows(setColumns, charge),
      );
    },
  );
  // Quoting keeps a text whole where the spreadsheet also splits on semicolons or tabs.
  return (
    BOM +
    Papa.unparse([HEADER_ROW, ...rows], {
      quotes: value => /[;\t]/.test(value),
    })
  );
}
