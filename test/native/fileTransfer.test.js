import {
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { fileTransfer } from '../../src/native/fileTransfer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../fakes/fakeLibraries').createFileLibrary(),
);
jest.mock('@react-native-documents/picker', () =>
  require('../fakes/fakeLibraries').createPickerLibrary(),
);
jest.mock('react-native-share', () =>
  require('../fakes/fakeLibraries').createShareLibrary(),
);

const FILE = {
  fileName: 'backup.json',
  mimeType: 'application/json',
  base64: 'e30=',
};
const EXPORT_URI = 'file:///cache/exports/backup.json';
const SILENT_ERROR_CODES = ['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'];

describe('shareFile', () => {
  test('shares a file URI in the cache directory', async () => {
    await fileTransfer.shareFile(FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: EXPORT_URI,
      type: 'application/json',
      failOnCancel: false,
    });
  });

  test('keeps the file for a receiver that reads it later', async () => {
    await fileTransfer.shareFile(FILE);

    expect(await readFile(EXPORT_URI)).toBe('e30=');
  });

  test('resolves when the sheet is dismissed', async () => {
    Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

    await expect(fileTransfer.shareFile(FILE)).resolves.toBeUndefined();
  });

  test('rejects when the file cannot be written', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOENT'));

    await expect(fileTransfer.shareFile(FILE)).rejects.toThrow('ENOENT');
  });
});

describe('saveFile', () => {
  test('asks the picker to copy the export', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: null }]);

    await fileTransfer.saveFile(FILE);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [EXPORT_URI],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('resolves true after a save', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: null }]);

    expect(await fileTransfer.saveFile(FILE)).toBe(true);
  });

  test('rejects when the result has an error', async () => {
    saveDocuments.mockResolvedValueOnce([{ error: 'No space' }]);

    await expect(fileTransfer.saveFile(FILE)).rejects.toThrow('No space');
  });

  test.each(SILENT_ERROR_CODES)('resolves false on %s', async code => {
    saveDocuments.mockRejectedValueOnce({ code });

    expect(await fileTransfer.saveFile(FILE)).toBe(false);
  });
});

describe('pickFile', () => {
  test('uses import mode with the file type of the platform', async () => {
    pick.mockResolvedValueOnce([{ uri: 'content://a' }]);

    await fileTransfer.pickFile();

    expect(pick).toHaveBeenCalledWith({
      mode: 'import',
      type: Platform.select({ ios: 'public.json', android: '*/*' }),
    });
  });

  test('reads a file named "backup 2.json"', async () => {
    await writeFile('/cache/backup 2.json', 'e30=');
    pick.mockResolvedValueOnce([
      {
        uri: 'file:///cache/backup%202.json',
        name: null,
        size: null,
        type: null,
      },
    ]);

    const pickedFile = await fileTransfer.pickFile();

    expect(await pickedFile.readBase64()).toBe('e30=');
  });

  test('leaves a content URI encoded', async () => {
    pick.mockResolvedValueOnce([
      { uri: 'content://files/primary%3Abackup%202.json' },
    ]);
    readFile.mockResolvedValueOnce('e30=');

    const pickedFile = await fileTransfer.pickFile();
    await pickedFile.readBase64();

    expect(readFile).toHaveBeenCalledWith(
      'content://files/primary%3Abackup%202.json',
      'base64',
    );
  });

  test('reports the size of the file', async () => {
    pick.mockResolvedValueOnce([{ uri: 'content://a', size: 42 }]);

    expect(await fileTransfer.pickFile()).toMatchObject({ byteCount: 42 });
  });

  test.each(SILENT_ERROR_CODES)('resolves null on %s', async code => {
    pick.mockRejectedValueOnce({ code });

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(fileTransfer.pickFile()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });
});

describe('clearExports', () => {
  beforeEach(() => fileTransfer.shareFile(FILE));

  test('removes the export directory', async () => {
    await fileTransfer.clearExports();

    expect(await readdir('/cache')).not.toContain('exports');
  });

  test('resolves when there is nothing to remove', async () => {
    await fileTransfer.clearExports();

    await expect(fileTransfer.clearExports()).resolves.toBeUndefined();
  });

  test('rejects when unlink resolves without deleting', async () => {
    unlink.mockResolvedValueOnce();

    await expect(fileTransfer.clearExports()).rejects.toThrow(
      'Entry still exists',
    );
  });
});
