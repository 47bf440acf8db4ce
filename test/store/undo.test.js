import {
  buildActionCaseData,
  OTHER_ACTION_CASES,
  UNDOABLE_ACTION_CASES,
} from '../support/actionCases';
import { createLoadedStore } from '../support/createLoadedStore';

let store;
let storage;
let actions;

beforeEach(async () => {
  ({ store, storage, actions } = await createLoadedStore(
    buildActionCaseData(),
  ));
});

test.each(UNDOABLE_ACTION_CASES)(
  'undo after %s saves the exact earlier data',
  async (actionName, input) => {
    await actions[actionName](input);

    await actions.undoLastAction();

    expect(storage.getSavedData()).toEqual(buildActionCaseData());
  },
);

test('an action with a later change waiting never offers undo', async () => {
  const snapshots = [];
  store.subscribe(state => snapshots.push(state.undoSnapshot));

  await Promise.all([
    actions.enqueueSet({ setId: 'A1' }),
    actions.updatePreferences({ defaultSizeFilter: 'AA' }),
  ]);

  expect(snapshots.filter(Boolean)).toEqual([]);
});

describe('after an undoable action', () => {
  beforeEach(() => actions.enqueueSet({ setId: 'InUse' }));

  test.each(OTHER_ACTION_CASES)(
    'enqueuing %s withdraws the offer at once',
    (actionName, input) => {
      actions[actionName](input);

      expect(store.getState().undoSnapshot).toBeNull();
    },
  );

  test('undo reverts only the latest action', async () => {
    const expectedData = storage.getSavedData();
    await actions.retireSet({ setId: 'A1' });

    await actions.undoLastAction();

    expect(storage.getSavedData()).toEqual(expectedData);
  });

  test('a second undo rejects', async () => {
    await actions.undoLastAction();

    await expect(actions.undoLastAction()).rejects.toThrow('No action to undo');
  });

  test('an undo whose save fails changes nothing', async () => {
    const expectedData = store.getState().appData;
    storage.isFull = true;

    await expect(actions.undoLastAction()).rejects.toThrow();

    expect(store.getState().appData).toBe(expectedData);
  });

  test('an undo whose save fails can be retried', async () => {
    storage.isFull = true;
    await expect(actions.undoLastAction()).rejects.toThrow();
    storage.isFull = false;

    await actions.undoLastAction();

    expect(storage.getSavedData()).toEqual(buildActionCaseData());
  });
});
