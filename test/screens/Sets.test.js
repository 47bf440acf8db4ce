import { screen } from '@testing-library/react-native';
import { buildAppDataWithSets } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { fillFields, getControl, pressControls } from '../support/userActions';

const APP_DATA = buildAppDataWithSets(
  { label: 'A10' },
  { label: 'A2', state: 'inUse', locationNote: 'Küche' },
  { label: 'T1', size: 'AAA' },
  { label: 'Old', retired: true },
);

function listRowLabels() {
  return screen
    .queryAllByLabelText(/ cycle/)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

beforeEach(async () => {
  await renderApp(APP_DATA);
  await pressControls('Sets');
});

test('the list shows the active sets in label order', () => {
  expect(listRowLabels()).toEqual(['A2', 'A10', 'T1']);
});

test('a row describes its set', () => {
  expect(getControl('A2, AA × 4 · 0 cycles, In use')).toBeOnTheScreen();
});

test('a size chip filters the list', async () => {
  await pressControls('AAA');

  expect(listRowLabels()).toEqual(['T1']);
});

test('"Show retired" reveals retired sets', async () => {
  await pressControls('Show retired');

  expect(listRowLabels()).toEqual(['A2', 'A10', 'T1', 'Old']);
});

test('the default size filter from Settings applies', async () => {
  await pressControls('Settings', 'AAA', 'Sets');

  expect(listRowLabels()).toEqual(['T1']);
});

test('search finds a location without its accent', async () => {
  await pressControls('Search');
  await fillFields({ Search: 'kuche' });

  expect(listRowLabels()).toEqual(['A2']);
});

test.each([
  ['Close search', 3],
  ['Show all sets', 4],
])(
  'after a search with no match, "%s" shows %i sets',
  async (name, expectedCount) => {
    await pressControls('Search');
    await fillFields({ Search: 'garage' });

    await pressControls(name);

    expect(listRowLabels()).toHaveLength(expectedCount);
  },
);

test('the size chips do not grow, which in Yoga would push "Show retired" off the screen', () => {
  expect(getControl('AAA')).not.toHaveStyle({ flexGrow: 1 });
});

test('a filter does not hide a set that was just added', async () => {
  await pressControls('AAA', 'Add set');
  await fillFields({ Label: 'N1', 'Rated capacity': '2000' });

  await pressControls('Save');

  expect(listRowLabels()).toContain('N1');
});
