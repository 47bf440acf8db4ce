import { screen } from '@testing-library/react-native';
import { buildPickedFile } from '../fakes/memoryFileTransfer';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { BACKUP_V1_TEXT } from '../fixtures/backupV1';
import { renderApp } from '../support/renderApp';
import { getControl, pressControls } from '../support/userActions';

describe('with an unreadable data file', () => {
  let storage;
  let fileTransfer;

  beforeEach(async () => {
    storage = createMemoryStorage();
    storage.text = 'abc';
    ({ fileTransfer } = await renderApp(undefined, { storage }));
  });

  test('a failed retry leaves the file unchanged', async () => {
    await pressControls('Try again');

    expect(storage.text).toBe('abc');
  });

  test('a failed retry says so', async () => {
    await pressControls('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Your data still could not be opened.',
    );
  });

  test('a successful retry opens Home', async () => {
    storage.text = BACKUP_V1_TEXT;

    await pressControls('Try again');

    expect(getControl(/^Use next AA/)).toBeOnTheScreen();
  });

  test('the file is shared byte for byte', async () => {
    await pressControls('Share the data file');

    expect(fileTransfer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ base64: 'YWJj' }),
    );
  });

  test('a backup replaces it after confirmation', async () => {
    fileTransfer.pickFile.mockResolvedValue(buildPickedFile(BACKUP_V1_TEXT));

    await pressControls('Import a backup', 'Replace');

    expect(getControl(/^Use next AA/)).toBeOnTheScreen();
  });

  test('erasing starts again after confirmation', async () => {
    await pressControls('Erase and start again', 'Erase');

    expect(getControl('Add your first set')).toBeOnTheScreen();
  });
});

test('data from a newer version gets its own explanation', async () => {
  await renderApp({ preferences: { schemaVersion: 2 } });

  expect(
    screen.getByRole('heading', { name: 'Update Rotacell' }),
  ).toBeOnTheScreen();
});
