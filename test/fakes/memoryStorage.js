import {
  parseAppData,
  serializeAppData,
} from '../../src/domain/backup/jsonFormat';
import { createEmptyAppData } from '../../src/domain/model';

/** The storage interface in memory. A test may assign `text`, the file content, and `isFull`. */
export function createMemoryStorage(initialAppData = createEmptyAppData()) {
  const storage = {
    text: serializeAppData(initialAppData),
    isFull: false,
    saveCount: 0,

    /** Parses with import validation, so reading invalid saved data fails the test. */
    getSavedData: () => parseAppData(storage.text),

    load: async () => ({
      appData: storage.getSavedData(),
      isPrimaryCorrupt: false,
    }),
    async save(appData) {
      if (storage.isFull) {
        throw new Error('No space left on device');
      }
      storage.text = serializeAppData(appData);
      storage.saveCount += 1;
    },
    async erase() {
      storage.text = serializeAppData(createEmptyAppData());
    },
    readRawData: async () => Buffer.from(storage.text).toString('base64'),
  };
  return storage;
}
