import { mkdir, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fileSystem } from '../../src/native/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../fakes/fakeLibraries').createFileLibrary(),
);

test('writeText passes base64 to the library', async () => {
  await fileSystem.writeText('/documents/a', 'ü');

  expect(writeFile).toHaveBeenCalledWith('/documents/a', 'w7w=', 'base64');
});

test('readText requests base64 from the library', async () => {
  readFile.mockImplementationOnce(async (_path, encoding) =>
    Buffer.from('ü').toString(encoding),
  );

  expect(await fileSystem.readText('/documents/a')).toBe('ü');
});

test('readText rejects when the library resolves a non-string', async () => {
  readFile.mockResolvedValueOnce(null);

  await expect(fileSystem.readText('/documents/a')).rejects.toThrow(
    'File is unreadable',
  );
});

test('createDirectory excludes the directory from iCloud backup', async () => {
  await fileSystem.createDirectory('/documents/data');

  expect(mkdir).toHaveBeenCalledWith('/documents/data', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
