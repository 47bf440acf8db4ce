import { createAppStore } from '../../src/store/createAppStore';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createIdGenerator, CURRENT_TIME } from './builders';

export async function createLoadedStore(
  appData,
  getCurrentTime = () => CURRENT_TIME,
) {
  const storage = createMemoryStorage(appData);
  const store = createAppStore({
    storage,
    getCurrentTime,
    generateId: createIdGenerator(),
  });
  const { actions } = store.getState();
  await actions.loadAppData();
  return { store, storage, actions };
}
