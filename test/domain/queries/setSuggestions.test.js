import {
  filterBrandSuggestions,
  getLeastUsedColor,
  listBrandSuggestions,
} from '../../../src/domain/queries/setSuggestions';
import { buildBatterySet } from '../../support/builders';

test('getLeastUsedColor skips the color of an active set', () => {
  expect(getLeastUsedColor([buildBatterySet({ color: 'red' })])).toBe('orange');
});

test('getLeastUsedColor ignores a retired set', () => {
  expect(
    getLeastUsedColor([buildBatterySet({ color: 'red', retired: true })]),
  ).toBe('red');
});

test('the combinations of saved sets precede the presets', () => {
  const sets = [buildBatterySet({ brand: 'Acme', ratedMah: 1234 })];

  expect(listBrandSuggestions(sets, 'AA').slice(0, 2)).toEqual([
    { brand: 'Acme', ratedMah: 1234 },
    { brand: 'eneloop', ratedMah: 2000 },
  ]);
});

test.each([{ brand: '' }, { brand: 'Tiny', size: 'AAA' }])(
  'a set with %j adds no AA suggestion',
  overrides => {
    expect(listBrandSuggestions([buildBatterySet(overrides)], 'AA')[0]).toEqual(
      { brand: 'eneloop', ratedMah: 2000 },
    );
  },
);

test('a saved combination hides the equal preset', () => {
  const suggestions = listBrandSuggestions(
    [buildBatterySet({ brand: 'ebl', ratedMah: 2800 })],
    'AA',
  );

  expect(filterBrandSuggestions(suggestions, 'ebl')).toEqual([
    { brand: 'ebl', ratedMah: 2800 },
  ]);
});

test.each([
  ['AA', 'ladda', [2450, 1900]],
  ['AAA', 'ladda', [900, 750]],
  ['AAA', 'energizer', []],
])('the %s presets matching "%s" are %j', (size, query, expectedCapacities) => {
  const suggestions = filterBrandSuggestions(
    listBrandSuggestions([], size),
    query,
  );

  expect(suggestions.map(({ ratedMah }) => ratedMah)).toEqual(
    expectedCapacities,
  );
});
