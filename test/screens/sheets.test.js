import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildAppData, buildAppDataWithSets } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  fillFields,
  getControl,
  pressControls,
  pressReturnKey,
} from '../support/userActions';

describe('the Use sheet', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp(buildAppData()));
    await pressControls(/^A1, AA × 4, ready/);
    await fillFields({ 'Where is it going?': 'Kitchen remote' });
  });

  test('puts the set under In use with its location', async () => {
    await pressControls('Confirm');

    expect(
      getControl('A1, Kitchen remote, in use since today'),
    ).toBeOnTheScreen();
  });

  test('ends the recommendation of the set', async () => {
    await pressControls('Confirm');

    expect(
      screen.queryByText(/Use next/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('confirms with the return key', async () => {
    await pressReturnKey('Where is it going?');

    expect(storage.getSavedData().sets[0].locationNote).toBe('Kitchen remote');
  });

  test('refuses a location of 61 characters', async () => {
    await fillFields({ 'Where is it going?': 'W'.repeat(61) });
    await pressControls('Confirm');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 60 characters or fewer.',
    );
  });

  test('keeps its input after a failed save', async () => {
    storage.isFull = true;

    await pressControls('Confirm');

    expect(screen.getByLabelText('Where is it going?')).toHaveDisplayValue(
      'Kitchen remote',
    );
  });

  test('queues the set for a top-up', async () => {
    await pressControls('Top up first: to charge queue');

    expect(getControl('Record charge, A1')).toBeOnTheScreen();
  });

  test('opens Set Detail', async () => {
    await pressControls('Details');

    expect(
      screen.getByRole('heading', { name: 'Average per charge' }),
    ).toBeOnTheScreen();
  });

  test('closes through the accessible Close control', async () => {
    await pressControls('Close');

    expect(screen.getByRole('heading', { name: 'Rotacell' })).toBeOnTheScreen();
  });

  test('keeps its input when a tap on the backdrop hides the keyboard', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    await pressControls('Close');

    expect(screen.getByLabelText('Where is it going?')).toHaveDisplayValue(
      'Kitchen remote',
    );
  });

  test('hides Home from screen readers', () => {
    expect(screen.queryByRole('heading', { name: 'Rotacell' })).toBeNull();
  });
});

describe('the in-use sheet', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp(
      buildAppDataWithSets({ state: 'inUse' }, { label: 'Pair', cellCount: 2 }),
    ));
    await pressControls(/^A1, No location/);
  });

  test('says when no ready set matches', () => {
    expect(
      screen.getByText('No AA × 4 set is ready to swap in.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['To charge queue', 'queued'],
    ['Put back unused', 'ready'],
  ])('"%s" makes the set %s', async (name, expectedState) => {
    await pressControls(name);

    expect(storage.getSavedData().sets[0].state).toBe(expectedState);
  });
});
