import { screen } from '@testing-library/react-native';
import {
  buildAppDataWithReadings,
  buildAppDataWithSets,
} from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getFocusedLabel } from '../support/screenQueries';
import {
  doublePressControl,
  fillFields,
  getControl,
  openSetDetail,
  pressControls,
} from '../support/userActions';

describe('for a queued set', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp(buildAppDataWithSets({ state: 'queued' })));
    await pressControls('Record charge, A1');
  });

  test('Save returns to Home, where the set is ready with 1 cycle', async () => {
    await pressControls('Save');

    expect(getControl('Use next AA, A1, 1 cycle')).toBeOnTheScreen();
  });

  test('a charge without readings leaves a dash as the latest average', async () => {
    await pressControls('Save');
    await openSetDetail();

    expect(screen.getByLabelText(/^Latest average/)).toHaveTextContent(/—/);
  });

  test('a double tap on Save records one charge', async () => {
    await doublePressControl('Save');

    expect(storage.getSavedData().chargeEvents).toHaveLength(1);
  });

  test('the picked time is saved in UTC', async () => {
    await pressControls(/^Charged at/);
    await fillFields({ 'Date and time': '2026-02-25T16:56-08:00' });
    await pressControls('Save');

    expect(storage.getSavedData().chargeEvents[0].chargedAt).toBe(
      '2026-02-26T00:56:00.000Z',
    );
  });

  test('a time in the future is refused', async () => {
    await pressControls(/^Charged at/);
    await fillFields({ 'Date and time': '2027-01-08T17:42Z' });
    await pressControls('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The charge time cannot be in the future.',
    );
  });

  test('Back asks nothing when only the switch was changed', async () => {
    await pressControls('Add readings', 'Back');

    expect(getControl('Record charge, A1')).toBeOnTheScreen();
  });

  test.each([
    ['Cell 2', '1900'],
    ['Note', 'Refresh'],
    ['Date and time', '2027-01-01T10:00Z'],
  ])('Back asks before discarding %s', async (label, text) => {
    await pressControls('Add readings', /^Charged at/);
    await fillFields({ [label]: text });

    await pressControls('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  describe('with four readings', () => {
    beforeEach(async () => {
      await pressControls('Add readings');
      await fillFields({
        'Cell 1': '1900',
        'Cell 2': '1,950',
        'Cell 3': '1850',
        'Cell 4': '1980',
      });
    });

    test('the form summarizes them', () => {
      expect(
        screen.getByText('4 of 4 cells · average 1920 · spread 130 mAh'),
      ).toBeOnTheScreen();
    });

    test.each([
      'Latest average, 1920 mAh',
      'Of rated, 96.0 %',
      'Spread, 130 mAh, 6.8 %',
    ])('Set Detail shows "%s"', async expectedText => {
      await pressControls('Save');
      await openSetDetail();

      expect(
        screen.getByLabelText(expectedText, { exact: false }),
      ).toBeOnTheScreen();
    });

    test('a reading of 7000 gets a range message', async () => {
      await fillFields({ 'Cell 3': '7000' });
      await pressControls('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Enter 1 to 6000 mAh.',
      );
    });

    test('a reading of 7000 blocks the save', async () => {
      await fillFields({ 'Cell 3': '7000' });
      await pressControls('Save');

      expect(storage.saveCount).toBe(0);
    });

    test('an invalid cell is focused before an invalid note', async () => {
      await fillFields({ 'Cell 3': '2,05', Note: 'W'.repeat(201) });
      await pressControls('Save');

      expect(getFocusedLabel()).toBe('Cell 3');
    });

    test('toggling the switch twice keeps them', async () => {
      await pressControls('Add readings', 'Add readings');

      expect(screen.getByLabelText('Cell 2')).toHaveDisplayValue('1,950');
    });
  });
});

describe('for a set with an earlier charge', () => {
  beforeEach(() =>
    renderApp(buildAppDataWithReadings([1965], { state: 'queued' })),
  );

  test.each(['Cycle 2', 'Last time 1965'])(
    'the form shows "%s"',
    async expectedText => {
      await pressControls('Record charge, A1', 'Add readings');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a charge recorded from Set Detail also returns to Home', async () => {
    await openSetDetail();

    await pressControls('Record charge', 'Save');

    expect(getControl('Use next AA, A1, 2 cycles')).toBeOnTheScreen();
  });
});
