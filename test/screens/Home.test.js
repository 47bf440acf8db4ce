import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  buildAppData,
  buildAppDataWithSets,
  buildChargeEvent,
  CURRENT_TIME,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  doublePressControl,
  getControl,
  pressControls,
} from '../support/userActions';

const IN_USE = { state: 'inUse', locationNote: 'Kitchen remote' };

describe('on a fresh install', () => {
  beforeEach(() => renderApp());

  test('Home offers to add the first set', () => {
    expect(getControl('Add your first set')).toBeOnTheScreen();
  });

  test('Home has no recommendation', () => {
    expect(screen.queryByText(/Use next/)).toBeNull();
  });
});

test('the set that became ready earlier is recommended', async () => {
  await renderApp(
    buildAppDataWithSets(
      { label: 'B2', stateChangedAt: CURRENT_TIME },
      { label: 'A1' },
    ),
  );

  expect(getControl('Use next AA, A1, 0 cycles')).toBeOnTheScreen();
});

test('with equal times, the set with fewer cycles is recommended', async () => {
  await renderApp({
    ...buildAppDataWithSets({ label: 'A1' }, { label: 'B2' }),
    chargeEvents: [buildChargeEvent({ setId: 'A1' })],
  });

  expect(getControl('Use next AA, B2, 0 cycles')).toBeOnTheScreen();
});

test('an empty section shows one line', async () => {
  await renderApp(buildAppData());

  expect(screen.getByText('Nothing in queue')).toBeOnTheScreen();
});

test('with only retired sets, Home says so', async () => {
  await renderApp(buildAppDataWithSets({ retired: true }));

  expect(screen.getByText('All your sets are retired')).toBeOnTheScreen();
});

test('an in-use row shows its location with the time there', async () => {
  await renderApp(buildAppDataWithSets(IN_USE));

  expect(screen.getByText('Kitchen remote · 6 days')).toBeOnTheScreen();
});

describe('"To charge queue"', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp(buildAppDataWithSets(IN_USE)));
  });

  test('moves the set to the queue', async () => {
    await pressControls('To charge queue, A1');

    expect(getControl('A1, queued, Since today')).toBeOnTheScreen();
  });

  test('clears the location', async () => {
    await pressControls('To charge queue, A1');

    expect(storage.getSavedData().sets[0].locationNote).toBeNull();
  });

  test('reports a failed save', async () => {
    storage.isFull = true;

    await pressControls('To charge queue, A1');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not save. Free some space and try again',
    );
  });

  test('shows no error after a double tap', async () => {
    await doublePressControl('To charge queue, A1');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A1 is in the charge queue',
    );
  });
});

test('durations update when the app returns to the foreground', async () => {
  const getCurrentTime = jest.fn(() => CURRENT_TIME);
  await renderApp(buildAppDataWithSets({ state: 'queued' }), {
    getCurrentTime,
  });

  getCurrentTime.mockReturnValue('2027-01-11T17:41:00.000Z');
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );

  expect(screen.getByText('Waiting 9 days')).toBeOnTheScreen();
});
