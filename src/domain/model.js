export const SCHEMA_VERSION = 1;

export const BATTERY_SIZES = ['AA', 'AAA'];
export const SIZE_FILTERS = ['All', ...BATTERY_SIZES];
export const SET_STATES = ['ready', 'inUse', 'queued'];
export const LABEL_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'white',
  'black',
];

export const MAX_TEXT_LENGTHS = {
  label: 20,
  brand: 30,
  locationNote: 60,
  note: 200,
};
export const CELL_COUNT_RANGE = { min: 1, max: 16 };
export const RATED_MAH_RANGE = { min: 100, max: 5000 };
export const READING_MAH_RANGE = { min: 1, max: 6000 };

export function createEmptyAppData() {
  return {
    sets: [],
    chargeEvents: [],
    readings: [],
    stateLogs: [],
    preferences: { defaultSizeFilter: 'All', schemaVersion: SCHEMA_VERSION },
  };
}

/** Returns [1, 2, ..., cellCount]. */
export function listCellIndexes(cellCount) {
  return Array.from({ length: cellCount }, (_, offset) => offset + 1);
}
