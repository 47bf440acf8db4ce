import { screen } from '@testing-library/react-native';
import {
  buildAppData,
  buildAppDataWithReadings,
  buildAppDataWithSets,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getFocusedLabel, listAnnouncements } from '../support/screenQueries';
import {
  doublePressControl,
  fillFields,
  getControl,
  openSetDetail,
  pressControls,
  pressReturnKey,
} from '../support/userActions';

describe('a new set', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp());
    await pressControls('Sets', 'Add set');
    await fillFields({ Label: 'A1', 'Rated capacity': '2000' });
  });

  test.each([
    ['under Ready', 'A1, AA × 4, ready since today'],
    ['on the Use next card', 'Use next AA, A1, 0 cycles'],
  ])('appears %s', async (_, expectedName) => {
    await pressControls('Save', 'Home');

    expect(getControl(expectedName)).toBeOnTheScreen();
  });

  test('is saved with the chosen options', async () => {
    await pressControls('AAA', 'Fewer cells', 'Teal', 'Save');

    expect(storage.getSavedData().sets).toMatchObject([
      { size: 'AAA', cellCount: 3, color: 'teal' },
    ]);
  });

  test('takes its brand with its capacity from a chip', async () => {
    await pressControls('IKEA LADDA · 2450', 'Save');

    expect(storage.getSavedData().sets).toMatchObject([
      { brand: 'IKEA LADDA', ratedMah: 2450 },
    ]);
  });

  test('drops the capacity of a chip when the size changes', async () => {
    await pressControls('eneloop · 2000', 'AAA');

    expect(screen.getByLabelText('Rated capacity')).toHaveDisplayValue('');
  });

  test('is saved once after a double tap', async () => {
    await doublePressControl('Save');

    expect(listAnnouncements()).toEqual(['A1 added']);
  });

  test('moves from Label to Brand with the return key', async () => {
    await pressReturnKey('Label');

    expect(getFocusedLabel()).toBe('Brand');
  });

  test('keeps its input on "Keep editing"', async () => {
    await pressControls('Back', 'Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('A1');
  });

  test('is not added on "Discard"', async () => {
    await pressControls('Back', 'Discard');

    expect(screen.getByText('No sets yet')).toBeOnTheScreen();
  });

  describe('with two invalid fields', () => {
    beforeEach(async () => {
      await fillFields({ Brand: 'W'.repeat(31), 'Rated capacity': '2,05' });
      await pressControls('Save');
    });

    test('announces every error', () => {
      expect(listAnnouncements()).toEqual([
        'Use 30 characters or fewer.',
        'Enter whole mAh, such as 1950.',
      ]);
    });

    test('focuses the first of them', () => {
      expect(getFocusedLabel()).toBe('Brand');
    });
  });

  describe('when storage is full', () => {
    beforeEach(async () => {
      storage.isFull = true;
      await pressControls('Save');
    });

    test('shows the save error', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(
        'Could not save. Free some space and try again',
      );
    });

    test('can be saved again without retyping', async () => {
      storage.isFull = false;

      await pressControls('Save');

      expect(storage.getSavedData().sets).toMatchObject([
        { label: 'A1', ratedMah: 2000 },
      ]);
    });
  });
});

test('a second set labeled "a1" is refused', async () => {
  await renderApp(buildAppData());
  await pressControls('Sets', 'Add set');
  await fillFields({ Label: 'a1', 'Rated capacity': '2000' });

  await pressControls('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This label is already used by another set.',
  );
});

test('a new set starts in the least used color', async () => {
  await renderApp(buildAppDataWithSets({ color: 'red' }));

  await pressControls('Sets', 'Add set');

  expect(getControl('Orange')).toBeChecked();
});

test('an unchanged form closes without a question', async () => {
  await renderApp();

  await pressControls('Add your first set', 'Back');

  expect(getControl('Add your first set')).toBeOnTheScreen();
});

describe('for a set with readings', () => {
  beforeEach(async () => {
    await renderApp(buildAppDataWithReadings([1900]));
    await openSetDetail();
  });

  test.each(['Fewer cells', 'More cells'])('"%s" is disabled', async name => {
    await pressControls('Edit');

    expect(getControl(name)).toBeDisabled();
  });

  test('a new rated capacity changes the rated percentage', async () => {
    await pressControls('Edit');
    await fillFields({ 'Rated capacity': '1900' });
    await pressControls('Save');

    expect(
      screen.getByLabelText('Of rated, 100.0 %, Rated 1900 mAh'),
    ).toBeOnTheScreen();
  });

  test('"Duplicate" adds a set under the next label with no history', async () => {
    await pressControls('Duplicate', 'Save', 'Back');

    expect(getControl('A2, AA × 4 · 0 cycles, Ready')).toBeOnTheScreen();
  });
});
