import { screen } from '@testing-library/react-native';
import { buildPickedFile } from '../fakes/memoryFileTransfer';
import { BACKUP_V1_TEXT, parseBackupV1 } from '../fixtures/backupV1';
import { buildAppData } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { listAnnouncements } from '../support/screenQueries';
import { getControl, pressControls } from '../support/userActions';

/** Presses "Import backup" on an app that holds A1, with `pickedFile` as the picker's result. */
async function startImport(pickedFile) {
  const services = await renderApp(buildAppData());
  services.fileTransfer.pickFile.mockResolvedValue(pickedFile);
  await pressControls('Settings', 'Import backup');
  return services;
}

test('a busy state shows while the file is read', async () => {
  await startImport({ byteCount: 1, readBase64: () => new Promise(() => {}) });

  expect(screen.getByText('Reading backup')).toBeOnTheScreen();
});

test('a cancelled picker is silent', async () => {
  await startImport(null);

  expect(listAnnouncements()).toEqual([]);
});

describe('with a valid backup', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await startImport(buildPickedFile(BACKUP_V1_TEXT)));
  });

  test.each([
    '1 set · 0 charges · 0 readings',
    '3 sets · 2 charges · 4 readings',
  ])('the confirmation shows "%s"', expectedText => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('"Replace" saves the backup', async () => {
    await pressControls('Replace');

    expect(storage.getSavedData()).toEqual(parseBackupV1());
  });

  test('"Cancel" saves nothing', async () => {
    await pressControls('Cancel');

    expect(storage.saveCount).toBe(0);
  });

  test('"Cancel" is disabled while the save is pending', async () => {
    storage.save = () => new Promise(() => {});

    await pressControls('Replace');

    expect(getControl('Cancel')).toBeDisabled();
  });

  test('a failed save is reported', async () => {
    storage.isFull = true;

    await pressControls('Replace');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not save. Free some space and try again',
    );
  });
});

describe('with an invalid backup', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await startImport(
      buildPickedFile(BACKUP_V1_TEXT.replace('1950', '7000')),
    ));
  });

  test.each([
    'Backup file is not valid; nothing was changed.',
    'Reading 2 has an invalid “mah”: 7000. It needs a whole number from 1 to 6000.',
  ])('the dialog says "%s"', expectedText => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('nothing is saved', async () => {
    await pressControls('OK');

    expect(storage.saveCount).toBe(0);
  });
});

test('the empty Home imports a backup', async () => {
  const { fileTransfer } = await renderApp();
  fileTransfer.pickFile.mockResolvedValue(buildPickedFile(BACKUP_V1_TEXT));

  await pressControls('Import a backup', 'Replace');

  expect(getControl('Use next AA, A1, 1 cycle')).toBeOnTheScreen();
});
