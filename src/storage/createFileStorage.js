// docs/architecture.md describes the save sequence and its reason.
import { parseAppData, serializeAppData } from '../domain/backup/jsonFormat';
import { createEmptyAppData } from '../domain/model';
import { removeVerified } from './removeVerified';

const PRIMARY_FILE = 'data.json';
const PREVIOUS_FILE = 'data.previous.json';
const TEMPORARY_FILE = 'data.temporary.json';

/** Whether `error` is what a partially written file causes. */
function isCorruptionError(error) {
  return error.code === 'invalidEncoding' || error.code === 'invalidJson';
}

/** Calls must not overlap; the store serializes them. */
export function createFileStorage(fileSystem) {
  const directory = `${fileSystem.documentDirectory}/data`;
  const getPath = fileName => `${directory}/${fileName}`;
  const removeFile = fileName =>
    removeVerified(fileSystem, directory, fileName);

  // True while the primary file may be incomplete and must not replace the previous file.
  let isPrimarySuspect = false;

  async function readAppData(fileName) {
    return parseAppData(await fileSystem.readText(getPath(fileName)));
  }

  async function load() {
    await fileSystem.createDirectory(directory);
    const fileNames = await fileSystem.listDirectory(directory);
    const hasPreviousFile = fileNames.includes(PREVIOUS_FILE);

    if (!fileNames.includes(PRIMARY_FILE)) {
      const appData = hasPreviousFile
        ? await readAppData(PREVIOUS_FILE)
        : createEmptyAppData();
      return { appData, isPrimaryCorrupt: false };
    }
    try {
      const appData = await readAppData(PRIMARY_FILE);
      isPrimarySuspect = false;
      return { appData, isPrimaryCorrupt: false };
    } catch (error) {
      if (!isCorruptionError(error) || !hasPreviousFile) {
        throw error;
      }
      const appData = await readAppData(PREVIOUS_FILE);
      isPrimarySuspect = true;
      return { appData, isPrimaryCorrupt: true };
    }
  }

  async function save(appData) {
    await fileSystem.createDirectory(directory);
    await fileSystem.writeText(
      getPath(TEMPORARY_FILE),
      serializeAppData(appData),
    );

    // iOS moveFile rejects when destinationPath exists.
    if (isPrimarySuspect) {
      await removeFile(PRIMARY_FILE);
    } else if (
      (await fileSystem.listDirectory(directory)).includes(PRIMARY_FILE)
    ) {
      await removeFile(PREVIOUS_FILE);
      await fileSystem.moveFile(getPath(PRIMARY_FILE), getPath(PREVIOUS_FILE));
    }

    isPrimarySuspect = true;
    await fileSystem.moveFile(getPath(TEMPORARY_FILE), getPath(PRIMARY_FILE));
    isPrimarySuspect = false;
  }

  /** Removes the current data last, so an interruption cannot expose an older or corrupt file. */
  async function erase() {
    await fileSystem.createDirectory(directory);
    const dataFiles = isPrimarySuspect
      ? [PRIMARY_FILE, PREVIOUS_FILE]
      : [PREVIOUS_FILE, PRIMARY_FILE];
    for (const fileName of [TEMPORARY_FILE, ...dataFiles]) {
      await removeFile(fileName);
    }
  }

  /** Resolves the newest data file's bytes as base64, unvalidated. */
  async function readRawData() {
    const fileNames = await fileSystem.listDirectory(directory);
    return fileSystem.readBase64(
      getPath(fileNames.includes(PRIMARY_FILE) ? PRIMARY_FILE : PREVIOUS_FILE),
    );
  }

  return { load, save, erase, readRawData };
}
