import { screen } from '@testing-library/react-native';
import {
  buildAppData,
  buildAppDataWithSets,
  buildStateLog,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getFocusedLabel } from '../support/screenQueries';
import {
  fillFields,
  getControl,
  pressControls,
  pressReturnKey,
} from '../support/userActions';

test('using the recommended set takes 2 taps', async () => {
  const { storage } = await renderApp(buildAppData());

  await pressControls(/^Use next AA/, 'Confirm');

  expect(storage.getSavedData().sets[0].state).toBe('inUse');
});

test('using it in a location used before takes 3 taps', async () => {
  const { storage } = await renderApp(
    buildAppData({
      stateLogs: [buildStateLog({ locationNote: 'Bike light' })],
    }),
  );

  await pressControls(/^Use next AA/, 'Bike light', 'Confirm');

  expect(storage.getSavedData().sets[0].locationNote).toBe('Bike light');
});

test('swapping the set in a device takes 2 taps', async () => {
  const { storage } = await renderApp(
    buildAppDataWithSets(
      { label: 'A1' },
      { label: 'A2', state: 'inUse', locationNote: 'Flash' },
    ),
  );

  await pressControls(/^A2, Flash/, 'Swap for A1');

  expect(storage.getSavedData().sets).toMatchObject([
    { state: 'inUse', locationNote: 'Flash' },
    { state: 'queued' },
  ]);
});

test('recording a charge with no readings takes 1 tap', async () => {
  await renderApp(buildAppDataWithSets({ state: 'queued' }));

  await pressControls('Mark A1 charged');

  expect(getControl('Use next AA, A1, 1 cycle')).toBeOnTheScreen();
});

test('recording four readings takes 6 taps', async () => {
  const { storage } = await renderApp(
    buildAppDataWithSets({ state: 'queued' }),
  );

  await pressControls('Record charge, A1', 'Add readings');
  let focusedLabel = screen
    .getAllByLabelText(/^Cell/)
    .find(input => input.props.autoFocus).props['aria-label'];
  for (const text of ['1900', '1950', '1850']) {
    await fillFields({ [focusedLabel]: text });
    await pressReturnKey(focusedLabel);
    focusedLabel = getFocusedLabel();
  }
  await fillFields({ [focusedLabel]: '1980' });
  await pressControls('Save');

  expect(storage.getSavedData().readings.map(({ mah }) => mah)).toEqual([
    1900, 1950, 1850, 1980,
  ]);
});
