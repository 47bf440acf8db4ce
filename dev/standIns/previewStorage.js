import { del, get, set } from 'idb-keyval';
import {
  parseAppData,
  serializeAppData,
} from '../../src/domain/backup/jsonFormat';
import { createEmptyAppData } from '../../src/domain/model';
import { encodeBase64 } from '../../src/utils/base64';

const DATA_KEY = 'rotacell';

/** `entries` has the get, set and delete methods of a Map, synchronous or not. */
function createKeyValueStorage(entries) {
  return {
    async load() {
      const text = await entries.get(DATA_KEY);
      return {
        appData: text === undefined ? createEmptyAppData() : parseAppData(text),
        isPrimaryCorrupt: false,
      };
    },
    save: async appData => entries.set(DATA_KEY, serializeAppData(appData)),
    erase: async () => entries.delete(DATA_KEY),
    readRawData: async () => encodeBase64(await entries.get(DATA_KEY)),
  };
}

export function createIndexedDbStorage() {
  return createKeyValueStorage({ get, set, delete: del });
}

/** Starts with the file content `text` and lasts until the page reloads. */
export function createVolatileStorage(text) {
  return createKeyValueStorage(new Map([[DATA_KEY, text]]));
}
