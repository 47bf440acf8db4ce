import Papa from 'papaparse';
import { serializeCsv } from '../../../src/domain/backup/csvFormat';
import { parseBackupV1 } from '../../fixtures/backupV1';
import {
  buildAppData,
  buildAppDataWithReadings,
  buildChargeEvent,
} from '../../support/builders';

function getFirstRow(appData) {
  return Papa.parse(serializeCsv(appData), { header: true, delimiter: ',' })
    .data[0];
}

const buildChargeData = overrides =>
  buildAppData({ chargeEvents: [buildChargeEvent(overrides)] });

test('the CSV has a row per reading or per charge without readings', () => {
  expect(serializeCsv(parseBackupV1()).slice(1).split('\r\n')).toEqual([
    'Set,Size,Brand,Rated mAh,Date,Time,Cell,mAh,Note',
    'A1,AA,eneloop,2000,2026-12-02,10:00,1,1900,"Refresh mode, 500 mA"',
    'A1,AA,eneloop,2000,2026-12-02,10:00,2,1950,"Refresh mode, 500 mA"',
    'A1,AA,eneloop,2000,2026-12-02,10:00,3,1850,"Refresh mode, 500 mA"',
    'A1,AA,eneloop,2000,2026-12-02,10:00,4,1980,"Refresh mode, 500 mA"',
    'Küche 🔋,AAA,,800,2026-09-14,03:00,,,',
  ]);
});

test('the CSV starts with a BOM', () => {
  expect(serializeCsv(buildAppData())[0]).toBe('\uFEFF');
});

test('a charge at 16:56 on 25 February at UTC−8 keeps its local date', () => {
  expect(
    getFirstRow(buildChargeData({ chargedAt: '2026-02-26T00:56:00.000Z' })),
  ).toMatchObject({ Date: '2026-02-25', Time: '16:56' });
});

test.each([
  '=1+1',
  '+A1',
  '-A1',
  '@SUM(A1)',
  '007',
  '1-2',
  '3/4',
  '1E3',
  '50%',
  '12:30',
  '5pm',
  'Mar 1',
  'SEPT2',
  '2-Dec',
  'true',
])('the label %s is marked as text', label => {
  expect(
    getFirstRow(buildAppDataWithReadings([], { id: 'A1', label })).Set,
  ).toBe(`'${label}`);
});

test.each(['A1', 'E1', '1A', 'Mark 2', 'May', 'A=1'])(
  'the label %s is unchanged',
  label => {
    expect(
      getFirstRow(buildAppDataWithReadings([], { id: 'A1', label })).Set,
    ).toBe(label);
  },
);

test('a formula in the brand is marked as text', () => {
  expect(
    getFirstRow(buildAppDataWithReadings([], { brand: '=1+1' })).Brand,
  ).toBe("'=1+1");
});

test('a formula with a line break in the note is marked as text', () => {
  expect(getFirstRow(buildChargeData({ note: '=1+1\n+2' })).Note).toBe(
    "'=1+1\n+2",
  );
});

test('text with a semicolon is quoted', () => {
  expect(serializeCsv(buildChargeData({ note: 'slow; 200 mA' }))).toContain(
    '"slow; 200 mA"',
  );
});
