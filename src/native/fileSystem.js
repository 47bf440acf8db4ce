import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { decodeBase64, encodeBase64 } from '../utils/base64';

async function readBase64(path) {
  const base64 = await readFile(path, 'base64');
  // iOS resolves a non-string for a file that it cannot read.
  if (typeof base64 !== 'string') {
    throw new Error(`File is unreadable: path=${path}`);
  }
  return base64;
}

function writeBase64(path, base64) {
  return writeFile(path, base64, 'base64');
}

export const fileSystem = {
  documentDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  listDirectory: readdir,
  moveFile,
  removePath: unlink,
  readBase64,
  writeBase64,
  readText: async path => decodeBase64(await readBase64(path)),
  writeText: (path, text) => writeBase64(path, encodeBase64(text)),
};
