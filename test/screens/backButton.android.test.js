import { screen } from '@testing-library/react-native';
import { buildAppData } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  getControl,
  openSetDetail,
  pressControls,
  pressHardwareBack,
} from '../support/userActions';

beforeEach(() => renderApp(buildAppData()));

test.each([
  ['sheet', 'Use'],
  ['dialog', 'Delete'],
])(
  'the back button closes a %s before it leaves the screen',
  async (_, name) => {
    await openSetDetail();
    await pressControls(name);

    await pressHardwareBack();

    expect(getControl('Edit')).toBeOnTheScreen();
  },
);

test('the back button closes the search before it leaves the tab', async () => {
  await pressControls('Sets', 'Search');

  await pressHardwareBack();

  expect(getControl('Add set')).toBeOnTheScreen();
});

test('the back button returns from a search result to the open search', async () => {
  await pressControls('Sets', 'Search', /^A1,/);

  await pressHardwareBack();

  expect(getControl('Close search')).toBeOnTheScreen();
});

test('the back button asks before discarding edits', async () => {
  await pressControls('Sets', 'Add set', 'Teal');

  await pressHardwareBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
