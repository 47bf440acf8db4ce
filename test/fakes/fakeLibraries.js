// Module factories for jest.mock in the tests of src/native/.
import { Platform } from 'react-native';
import { createFakeFileSystem } from './fakeFileSystem';

export function createFileLibrary() {
  const fileSystem = createFakeFileSystem(Platform.OS);
  const normalizePath = path => path.replace(/^file:\/\//, '');
  return {
    DocumentDirectoryPath: fileSystem.documentDirectory,
    CachesDirectoryPath: fileSystem.cacheDirectory,
    mkdir: jest.fn(fileSystem.createDirectory),
    readdir: jest.fn(fileSystem.listDirectory),
    moveFile: jest.fn(fileSystem.moveFile),
    unlink: jest.fn(fileSystem.removePath),
    readFile: jest.fn(path => fileSystem.readBase64(normalizePath(path))),
    writeFile: jest.fn(fileSystem.writeBase64),
  };
}

export function createPickerLibrary() {
  return {
    errorCodes: {
      OPERATION_CANCELED: 'OPERATION_CANCELED',
      IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    },
    types: Platform.select({
      ios: { json: 'public.json', allFiles: 'public.item' },
      android: { json: 'application/json', allFiles: '*/*' },
    }),
    pick: jest.fn(),
    saveDocuments: jest.fn(),
  };
}

export function createShareLibrary() {
  return { open: jest.fn(async () => ({ success: true })) };
}
