import * as v from 'valibot';
import {
  createChargeFormSchema,
  createSetFormSchema,
  locationFormSchema,
  parseValidReadings,
} from '../../../src/domain/schemas/forms';
import {
  buildBatterySet,
  buildSetFields,
  CURRENT_TIME,
} from '../../support/builders';

function getErrorMessage(schema, values) {
  return v.safeParse(schema, values).issues?.[0].message;
}

describe('set form', () => {
  const savedSet = buildBatterySet();
  const schema = createSetFormSchema([savedSet]);
  const buildValues = overrides =>
    buildSetFields({ ratedMah: '2000', ...overrides });

  test.each([
    { label: 'W'.repeat(20) },
    { label: '🔋'.repeat(20) },
    { label: ` ${'u\u0308'.repeat(20)} ` },
    { brand: 'W'.repeat(30) },
    { cellCount: 1 },
    { cellCount: 16 },
    { ratedMah: '100' },
    { ratedMah: '5,000' },
  ])('accepts %j', overrides => {
    expect(getErrorMessage(schema, buildValues(overrides))).toBeUndefined();
  });

  test.each([
    [{ label: '  ' }, 'Enter a label.'],
    [{ label: 'W'.repeat(21) }, 'Use 20 characters or fewer.'],
    [{ label: 'a1' }, 'This label is already used by another set.'],
    [{ brand: 'W'.repeat(31) }, 'Use 30 characters or fewer.'],
    [{ cellCount: 0 }, 'Enter 1 to 16 cells.'],
    [{ cellCount: 17 }, 'Enter 1 to 16 cells.'],
    [{ ratedMah: '' }, 'Enter the capacity printed on the cells.'],
    [{ ratedMah: '99' }, 'Enter 100 to 5000 mAh.'],
    [{ ratedMah: '5001' }, 'Enter 100 to 5000 mAh.'],
    [{ ratedMah: '2,05' }, 'Enter whole mAh, such as 1950.'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(getErrorMessage(schema, buildValues(overrides))).toBe(
      expectedMessage,
    );
  });

  test('refuses to rename a retired set to a taken label', () => {
    const editSchema = createSetFormSchema(
      [savedSet],
      buildBatterySet({ label: 'Old', retired: true }),
    );

    expect(getErrorMessage(editSchema, buildValues({ label: 'A1' }))).toBe(
      'This label is already used by another set.',
    );
  });

  test.each([
    ['its own label', savedSet],
    [
      'a taken label while it is retired',
      buildBatterySet({ id: 'old', retired: true }),
    ],
  ])('lets an edited set keep %s', (_, editedSet) => {
    expect(
      getErrorMessage(
        createSetFormSchema([savedSet], editedSet),
        buildValues({ label: 'A1' }),
      ),
    ).toBeUndefined();
  });
});

describe('charge form', () => {
  const FUTURE_TIME = '2027-01-08T17:41:00.001Z';
  const getCurrentTime = () => CURRENT_TIME;
  const schema = createChargeFormSchema({ getCurrentTime });
  const buildValues = overrides => ({
    chargedAt: CURRENT_TIME,
    hasReadings: true,
    mahByCell: [],
    note: '',
    ...overrides,
  });

  test('parses each cell field to mAh or null', () => {
    expect(
      v.parse(
        schema,
        buildValues({ mahByCell: ['1', '', ' ', '1,950', '6000'] }),
      ).mahByCell,
    ).toEqual([1, null, null, 1950, 6000]);
  });

  test('ignores the cell fields while the switch is off', () => {
    expect(
      v.parse(schema, buildValues({ hasReadings: false, mahByCell: ['7000'] }))
        .mahByCell,
    ).toEqual([]);
  });

  test.each([
    [{ mahByCell: ['0'] }, 'Enter 1 to 6000 mAh.'],
    [{ mahByCell: ['6001'] }, 'Enter 1 to 6000 mAh.'],
    [{ mahByCell: ['2,05'] }, 'Enter whole mAh, such as 1950.'],
    [{ note: 'W'.repeat(201) }, 'Use 200 characters or fewer.'],
    [{ chargedAt: FUTURE_TIME }, 'The charge time cannot be in the future.'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(getErrorMessage(schema, buildValues(overrides))).toBe(
      expectedMessage,
    );
  });

  test('accepts an unchanged time that is ahead of the clock', () => {
    const editSchema = createChargeFormSchema({
      getCurrentTime,
      savedChargedAt: FUTURE_TIME,
    });

    expect(
      getErrorMessage(editSchema, buildValues({ chargedAt: FUTURE_TIME })),
    ).toBeUndefined();
  });
});

test('the location form refuses 61 characters', () => {
  expect(
    getErrorMessage(locationFormSchema, { locationNote: 'W'.repeat(61) }),
  ).toBe('Use 60 characters or fewer.');
});

test('parseValidReadings keeps only valid readings', () => {
  expect(parseValidReadings(['1900', '', '7000', '2,05', '1,950'])).toEqual([
    1900, 1950,
  ]);
});
