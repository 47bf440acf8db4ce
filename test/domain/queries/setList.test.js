import {
  filterSets,
  listSetsByLabel,
} from '../../../src/domain/queries/setList';
import { buildAppDataWithSets } from '../../support/builders';

const sets = listSetsByLabel(
  buildAppDataWithSets(
    { label: 'A10', brand: 'IKEA LADDA' },
    { label: 'A2', state: 'inUse', locationNote: 'Küche' },
    { label: 'T1', size: 'AAA' },
    { label: 'A0', retired: true },
  ),
);

test.each([
  [{}, ['A2', 'A10', 'T1']],
  [{ sizeFilter: 'AAA' }, ['T1']],
  [{ includesRetired: true }, ['A2', 'A10', 'T1', 'A0']],
  [{ query: 't1' }, ['T1']],
  [{ query: ' ladda  ikea ' }, ['A10']],
  [{ query: 'KUCHE' }, ['A2']],
  [{ query: 'ikéa' }, ['A10']],
  [{ query: '.*' }, []],
])('filterSets with %j gives %j', (filters, expectedLabels) => {
  const result = filterSets(sets, {
    sizeFilter: 'All',
    includesRetired: false,
    query: '',
    ...filters,
  });

  expect(result.map(({ label }) => label)).toEqual(expectedLabels);
});
