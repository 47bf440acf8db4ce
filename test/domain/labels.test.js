import {
  compareLabels,
  getNextFreeLabel,
  isLabelTaken,
} from '../../src/domain/labels';
import { buildBatterySet } from '../support/builders';

test('compareLabels sorts A2 before A10', () => {
  expect(['A10', 'A2'].sort(compareLabels)).toEqual(['A2', 'A10']);
});

test('compareLabels ignores case', () => {
  expect(['B1', 'c1', 'a1'].sort(compareLabels)).toEqual(['a1', 'B1', 'c1']);
});

test.each([
  ['A1', 'a1', true],
  ['Küche', 'KÜCHE ', true],
  ['Küche', 'Ku\u0308che', true],
  ['Spare pair', 'Spare\u00A0 pair', true],
  ['Straße', 'STRASSE', true],
  ['Küche', 'Kuche', false],
  ['A1', 'A01', false],
])(
  'with a set labeled "%s", isLabelTaken("%s") is %s',
  (savedLabel, label, expected) => {
    expect(isLabelTaken([buildBatterySet({ label: savedLabel })], label)).toBe(
      expected,
    );
  },
);

test('the label of a retired set is free', () => {
  expect(isLabelTaken([buildBatterySet({ retired: true })], 'A1')).toBe(false);
});

test.each([
  ['A1', 'A2'],
  ['B09', 'B10'],
  ['007', '008'],
  ['Spare pair', 'Spare pair 2'],
  ['W'.repeat(20), `${'W'.repeat(18)} 2`],
  [`${'🔋'.repeat(19)}9`, `${'🔋'.repeat(18)}10`],
])('the label after %s is %s', (label, expectedLabel) => {
  expect(getNextFreeLabel([], label)).toBe(expectedLabel);
});

test('getNextFreeLabel skips taken labels', () => {
  expect(getNextFreeLabel([buildBatterySet({ label: 'a2' })], 'A1')).toBe('A3');
});
