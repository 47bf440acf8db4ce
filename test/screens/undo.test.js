import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildActionCaseData } from '../support/actionCases';
import { renderApp } from '../support/renderApp';
import { listAnnouncements } from '../support/screenQueries';
import { fillFields, getControl, pressControls } from '../support/userActions';

const SET_DETAIL = ['Sets', /^A1,/];

describe.each([
  ['A1 is in use', [/^Use next AA/, 'Confirm']],
  ['InUse is in the charge queue', ['To charge queue, InUse']],
  ['InUse is ready again', [/^InUse, Kitchen/, 'Put back unused']],
  ['Swapped InUse for A1', [/^InUse, Kitchen/, 'Swap for A1']],
  ['Queued is charged and ready', ['Record charge, Queued', 'Save']],
  ['A1 is retired', [...SET_DETAIL, 'Retire']],
  [
    'Retired is back in rotation',
    ['Sets', 'Show retired', /^Retired,/, 'Restore'],
  ],
  ['Charge added to A1', [...SET_DETAIL, 'Add past charge', 'Save']],
  [
    'Charge deleted',
    [...SET_DETAIL, /^Jan 2, 2027/, 'Delete charge', 'Delete'],
  ],
  ['Reading deleted', [...SET_DETAIL, /^Cell 1,/, /^Delete reading/, 'Delete']],
])('the toast "%s"', (message, controlNames) => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp(buildActionCaseData()));
    await pressControls(...controlNames);
  });

  test('is announced', () => {
    expect(listAnnouncements()).toContain(`${message}. Undo is available.`);
  });

  test('restores the earlier data on Undo', async () => {
    await pressControls('Undo');

    expect(storage.getSavedData()).toEqual(buildActionCaseData());
  });
});

describe.each([
  ['Charge updated', [/^Jan 2, 2027/]],
  ['Reading updated', [/^Cell 1,/, /^Edit reading/]],
])('the toast "%s"', (message, controlNames) => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp(buildActionCaseData()));
    await pressControls(...SET_DETAIL, ...controlNames);
    await fillFields({ 'Cell 1': '1700' });
    await pressControls('Save');
  });

  test('is announced', () => {
    expect(listAnnouncements()).toContain(`${message}. Undo is available.`);
  });

  test('restores the earlier reading on Undo', async () => {
    await pressControls('Undo');

    expect(storage.getSavedData()).toEqual(buildActionCaseData());
  });
});

test('an undo whose save fails says so', async () => {
  const { storage } = await renderApp(buildActionCaseData());
  await pressControls('Mark Queued charged');
  storage.isFull = true;

  await pressControls('Undo');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Could not undo. Free some space and try again',
  );
});

test.each([
  ['a later change', ['Settings', 'AAA']],
  ['opening a form', ['Record charge, InUse']],
])('%s withdraws Undo', async (_, controlNames) => {
  await renderApp(buildActionCaseData());

  await pressControls('To charge queue, InUse', ...controlNames);

  expect(screen.queryByText('Undo')).toBeNull();
});

test.each([
  ['off', 6, 1],
  ['off', 10, 0],
  ['on', 25, 1],
])(
  'with the screen reader %s, after %i seconds the count of Undo buttons is %i',
  async (setting, seconds, expectedCount) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(setting === 'on');
    await renderApp(buildActionCaseData());
    await pressControls('Mark Queued charged');

    await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

    expect(screen.queryAllByText('Undo')).toHaveLength(expectedCount);
  },
);

test('Undo keeps a touch that the swipe handler of the toast requests', async () => {
  await renderApp(buildActionCaseData());
  await pressControls('Mark Queued charged');

  expect(getControl('Undo').props.onResponderTerminationRequest()).toBe(false);
});

test('"Dismiss" hides the toast', async () => {
  await renderApp(buildActionCaseData());

  await pressControls('Mark Queued charged', 'Dismiss');

  expect(screen.queryByRole('alert')).toBeNull();
});
