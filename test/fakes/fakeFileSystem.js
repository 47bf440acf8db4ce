import { posix } from 'node:path';
import { decodeBase64 } from '../../src/utils/base64';

const DIRECTORY = 'directory';

/**
 * The interface of src/native/fileSystem in memory, with the behavior of `platform`.
 * `entries` maps each path to a Buffer or to DIRECTORY.
 */
export function createFakeFileSystem(
  platform,
  initialEntries = [
    ['/documents', DIRECTORY],
    ['/cache', DIRECTORY],
  ],
) {
  const entries = new Map(initialEntries);

  function getEntry(path) {
    if (!entries.has(path)) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return entries.get(path);
  }

  function writeBytes(path, bytes) {
    getEntry(posix.dirname(path));
    entries.set(path, bytes);
  }

  function listDescendants(directory) {
    return [...entries.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  return {
    platform,
    entries,
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    readBase64: async path => getEntry(path).toString('base64'),
    readText: async path => decodeBase64(getEntry(path).toString('base64')),
    writeBase64: async (path, base64) =>
      writeBytes(path, Buffer.from(base64, 'base64')),
    writeText: async (path, text) => writeBytes(path, Buffer.from(text)),
    async createDirectory(path) {
      entries.set(path, DIRECTORY);
    },
    async listDirectory(directory) {
      getEntry(directory);
      return listDescendants(directory)
        .filter(path => posix.dirname(path) === directory)
        .map(path => posix.basename(path));
    },
    async moveFile(sourcePath, destinationPath) {
      if (platform === 'ios' && entries.has(destinationPath)) {
        throw new Error(
          `NSCocoaErrorDomain:516: destinationPath=${destinationPath}`,
        );
      }
      writeBytes(destinationPath, getEntry(sourcePath));
      entries.delete(sourcePath);
    },
    async removePath(path) {
      getEntry(path);
      [path, ...listDescendants(path)].forEach(removedPath =>
        entries.delete(removedPath),
      );
    },
  };
}
