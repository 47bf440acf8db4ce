import { screen } from '@testing-library/react-native';
import { buildAppDataWithReadings } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  doublePressControl,
  fillFields,
  getControl,
  openSetDetail,
  pressControls,
} from '../support/userActions';

const CHARGE_ROW = /^Jan 2, 2027/;

let storage;

beforeEach(async () => {
  ({ storage } = await renderApp(
    buildAppDataWithReadings([1900, 1900, 1900, 1900], {
      cellCount: 8,
      state: 'inUse',
      locationNote: 'Radio',
    }),
  ));
  await openSetDetail();
});

test('a charge with readings opens without the switch', async () => {
  await pressControls(CHARGE_ROW);

  expect(screen.queryByRole('switch')).toBeNull();
});

test.each([/^Cycles, 1,/, /^Latest average, 1950 mAh, 8 of 8 cells/])(
  'after adding cells 5 to 8, Set Detail shows %s',
  async expectedName => {
    await pressControls(CHARGE_ROW);
    await fillFields({
      'Cell 5': '2000',
      'Cell 6': '2000',
      'Cell 7': '2000',
      'Cell 8': '2000',
    });
    await pressControls('Save');

    expect(screen.getByLabelText(expectedName)).toBeOnTheScreen();
  },
);

test('clearing a field deletes that reading', async () => {
  await pressControls(CHARGE_ROW);
  await fillFields({ 'Cell 2': '' });
  await pressControls('Save');

  expect(getControl('Cell 2, no reading')).toBeOnTheScreen();
});

test('the row shows the edited charge', async () => {
  await pressControls(CHARGE_ROW, /^Charged at/);
  await fillFields({
    'Date and time': '2026-02-25T16:56-08:00',
    Note: 'Refresh',
  });
  await pressControls('Save');

  expect(
    getControl('Feb 25, 2026, Average 1900 mAh · Refresh'),
  ).toBeOnTheScreen();
});

test('deleting a charge with unsaved edits lowers the cycle count', async () => {
  await pressControls(CHARGE_ROW);
  await fillFields({ Note: 'Unsaved' });

  await pressControls('Delete charge', 'Delete');

  expect(screen.getByLabelText(/^Cycles, 0,/)).toBeOnTheScreen();
});

test('"Add past charge" leaves the set where it is', async () => {
  await pressControls('Add past charge', 'Save');

  expect(screen.getByText('Radio')).toBeOnTheScreen();
});

test('a double tap on Save adds one past charge', async () => {
  await pressControls('Add past charge');

  await doublePressControl('Save');

  expect(storage.getSavedData().chargeEvents).toHaveLength(2);
});
