import { createEmptyAppData } from '../../src/domain/model';
import {
  buildAppData,
  buildAppDataWithSets,
  buildSetFields,
} from '../support/builders';
import { createLoadedStore } from '../support/createLoadedStore';

test('an action publishes its data only after the save resolves', async () => {
  const { store, storage, actions } = await createLoadedStore(buildAppData());
  const observedStates = [];
  const recordState = () =>
    observedStates.push(store.getState().appData.sets[0].state);
  storage.save = async () => recordState();

  await actions.enqueueSet({ setId: 'A1' });
  recordState();

  expect(observedStates).toEqual(['ready', 'queued']);
});

test('two actions fired together both persist', async () => {
  const { storage, actions } = await createLoadedStore(
    buildAppDataWithSets({ label: 'A1' }, { label: 'B2' }),
  );

  await Promise.all([
    actions.markSetInUse({ setId: 'A1' }),
    actions.enqueueSet({ setId: 'B2' }),
  ]);

  expect(storage.getSavedData().sets.map(({ state }) => state)).toEqual([
    'inUse',
    'queued',
  ]);
});

test('a failed save leaves appData unchanged', async () => {
  const { store, storage, actions } = await createLoadedStore(buildAppData());
  storage.isFull = true;

  await expect(actions.enqueueSet({ setId: 'A1' })).rejects.toMatchObject({
    name: 'StorageError',
  });

  expect(store.getState().appData).toEqual(buildAppData());
});

test('an action queued behind a rejected one still runs', async () => {
  const { storage, actions } = await createLoadedStore(buildAppData());

  await Promise.allSettled([
    actions.recordCharge({ setId: 'A1' }),
    actions.enqueueSet({ setId: 'A1' }),
  ]);

  expect(storage.getSavedData().sets[0].state).toBe('queued');
});

test('a swap is one save', async () => {
  const { storage, actions } = await createLoadedStore(
    buildAppDataWithSets({ label: 'A1' }, { label: 'B2', state: 'inUse' }),
  );

  await actions.swapSets({ outgoingSetId: 'B2', incomingSetId: 'A1' });

  expect(storage.saveCount).toBe(1);
});

test('a failed load sets loadError', async () => {
  const { store } = await createLoadedStore({
    preferences: { schemaVersion: 2 },
  });

  expect(store.getState()).toMatchObject({
    appData: null,
    loadError: { code: 'newerVersion' },
  });
});

test('a command after a failed load writes nothing', async () => {
  const { storage, actions } = await createLoadedStore({
    preferences: { schemaVersion: 2 },
  });

  await expect(actions.createSet(buildSetFields())).rejects.toThrow();

  expect(storage.saveCount).toBe(0);
});

test('an erase runs after the actions that precede it', async () => {
  const { storage, actions } = await createLoadedStore(buildAppData());

  await Promise.all([
    actions.enqueueSet({ setId: 'A1' }),
    actions.eraseAppData(),
  ]);

  expect(storage.getSavedData()).toEqual(createEmptyAppData());
});

test('a failed erase leaves appData unchanged', async () => {
  const { store, storage, actions } = await createLoadedStore(buildAppData());
  jest.spyOn(storage, 'erase').mockRejectedValue(new Error('EIO'));

  await expect(actions.eraseAppData()).rejects.toThrow();

  expect(store.getState().appData).toEqual(buildAppData());
});
