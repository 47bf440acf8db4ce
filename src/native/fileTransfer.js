import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { removeVerified } from '../storage/removeVerified';
import { fileSystem } from './fileSystem';

const EXPORT_DIRECTORY_NAME = 'exports';

/**
 * Writes to the cache directory, which the share library's FileProvider covers,
 * and resolves the URI.
 */
async function writeExport({ fileName, base64 }) {
  const directory = `${fileSystem.cacheDirectory}/${EXPORT_DIRECTORY_NAME}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeBase64(`${directory}/${fileName}`, base64);
  return `file://${directory}/${fileName}`;
}

/** Resolves an empty selection when the user cancels or a picker is already open. */
async function awaitSelection(pickerPromise) {
  try {
    return await pickerPromise;
  } catch (error) {
    if (
      [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(
        error.code,
      )
    ) {
      return [];
    }
    throw error;
  }
}

/**
 * Rejects on failure. Resolving does not imply a share, and on Android the promise
 * can stay pending.
 */
async function shareFile(file) {
  const url = await writeExport(file);
  await Share.open({ url, type: file.mimeType, failOnCancel: false });
}

/** Resolves true when the file was saved and false when the user cancelled. */
async function saveFile(file) {
  const { fileName, mimeType } = file;
  const sourceUris = [await writeExport(file)];
  const [result] = await awaitSelection(
    saveDocuments({ sourceUris, fileName, mimeType, copy: true }),
  );
  if (result?.error) {
    throw new Error(`saveDocuments failed: error=${result.error}`);
  }
  return result !== undefined;
}

/** Resolves { byteCount, readBase64 }, or null when cancelled. byteCount is null if unknown. */
async function pickFile() {
  // Android providers can report a JSON file as application/octet-stream.
  const type = Platform.OS === 'ios' ? types.json : types.allFiles;
  const [result] = await awaitSelection(pick({ mode: 'import', type }));
  if (!result) {
    return null;
  }
  // The file library does not percent-decode a file:// URI; a content:// URI must stay encoded.
  const path = result.uri.startsWith('file://')
    ? decodeURIComponent(result.uri)
    : result.uri;
  return {
    byteCount: result.size,
    readBase64: () => fileSystem.readBase64(path),
  };
}

function clearExports() {
  return removeVerified(
    fileSystem,
    fileSystem.cacheDirectory,
    EXPORT_DIRECTORY_NAME,
  );
}

/** shareFile and saveFile take { fileName, mimeType, base64 }. */
export const fileTransfer = { shareFile, saveFile, pickFile, clearExports };
