// Inputs of generateAppData.
import { LABEL_COLORS, SET_STATES } from '../../src/domain/model';

const AAA = {
  size: 'AAA',
  ratedMah: 800,
  locations: ['Kitchen remote', 'Headlamp', 'Wireless mouse'],
};

export const DEMO_SETS = [
  {
    label: 'A1',
    color: 'blue',
    chargeCount: 12,
    daysInState: 36,
    locations: ['Bike light', 'Game controller', 'Toy train'],
  },
  {
    label: 'A2',
    color: 'red',
    state: 'inUse',
    chargeCount: 14,
    daysInState: 12,
  },
  {
    label: 'A3',
    color: 'orange',
    state: 'queued',
    chargeCount: 11,
    daysInState: 3,
  },
  {
    label: 'A4',
    color: 'green',
    brand: 'IKEA LADDA',
    ratedMah: 2450,
    chargeCount: 9,
    daysInState: 9,
  },
  {
    label: 'Spare pair',
    color: 'white',
    cellCount: 2,
    chargeCount: 1,
    historyDayCount: 40,
    measurementInterval: 0,
    note: null,
  },
  {
    ...AAA,
    label: 'T1',
    color: 'purple',
    cellCount: 2,
    state: 'inUse',
    chargeCount: 4,
    daysInState: 125,
  },
  {
    ...AAA,
    label: 'T2',
    color: 'yellow',
    cellCount: 2,
    chargeCount: 5,
    daysInState: 22,
  },
  {
    ...AAA,
    label: 'T3',
    color: 'teal',
    cellCount: 3,
    state: 'queued',
    chargeCount: 7,
  },
];

/** The longest and widest content that validation allows. */
const WIDEST = {
  cellCount: 16,
  brand: 'W'.repeat(30),
  ratedMah: 5000,
  locations: ['W'.repeat(60)],
  note: 'W'.repeat(200),
};

export const EXTREME_SETS = [
  {
    ...WIDEST,
    label: 'W'.repeat(20),
    chargeCount: 1000,
    measurementInterval: 1,
    historyDayCount: 3650,
    daysInState: 800,
  },
  {
    ...WIDEST,
    label: `${'W'.repeat(19)}2`,
    color: 'black',
    state: 'inUse',
    chargeCount: 4,
    daysInState: 20,
  },
  {
    ...WIDEST,
    label: `${'W'.repeat(19)}3`,
    color: 'pink',
    state: 'queued',
    chargeCount: 1200,
    measurementInterval: 100,
    daysInState: 340,
  },
  {
    ...AAA,
    label: '🔦 Stirnlampe 🔋',
    color: 'yellow',
    cellCount: 1,
    chargeCount: 1,
  },
  {
    ...AAA,
    label: '居間のリモコン',
    color: 'white',
    state: 'inUse',
    locations: ['子供部屋のおもちゃの電車 🚂'],
  },
];

export const EDGE_CASE_SETS = [
  { label: 'No charges', color: 'red' },
  {
    label: 'No readings',
    color: 'orange',
    chargeCount: 2,
    measurementInterval: 0,
    locations: [null],
  },
  {
    label: 'One reading',
    color: 'yellow',
    chargeCount: 1,
    measuredCellCount: 1,
  },
  { label: 'Some cells', color: 'green', chargeCount: 1, measuredCellCount: 3 },
  {
    label: 'One minute',
    color: 'teal',
    chargeCount: 2,
    measurementInterval: 1,
    historyDayCount: 0.0005,
  },
  {
    label: 'Above rated',
    color: 'purple',
    chargeCount: 8,
    historyDayCount: 20,
    ratedMah: 1300,
    capacityRatio: 1.6,
  },
  {
    label: 'Old pair',
    color: 'black',
    cellCount: 2,
    chargeCount: 30,
    retired: true,
  },
  { label: 'Some cells', color: 'white', retired: true },
];

const BULK_SET_COUNTS = { usual: 30, large: 300 };

/** Each set has 50 charges, 52 readings and 150 to 152 state logs. */
export function listBulkSets(dataSize) {
  return Array.from({ length: BULK_SET_COUNTS[dataSize] }, (_, index) => ({
    ...(index % 4 === 3 && AAA),
    label: `A${index + 1}`,
    color: LABEL_COLORS[index % LABEL_COLORS.length],
    state: SET_STATES[index % SET_STATES.length],
    daysInState: 40 - (index % 40),
    chargeCount: 50,
    historyDayCount: 1800,
    measurementInterval: 4,
    // Text outside Latin-1 makes the serialized data a two-byte string, the slower case.
    note: 'Küche – refresh 🔋',
  }));
}
