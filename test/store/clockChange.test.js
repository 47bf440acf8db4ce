import {
  buildActionCaseData,
  OTHER_ACTION_CASES,
  UNDOABLE_ACTION_CASES,
} from '../support/actionCases';
import { createLoadedStore } from '../support/createLoadedStore';

test.each([...UNDOABLE_ACTION_CASES, ...OTHER_ACTION_CASES])(
  'with the clock set back a year, %s saves importable data',
  async (actionName, input) => {
    const { store, storage, actions } = await createLoadedStore(
      buildActionCaseData(),
      () => '2026-01-02T20:00:00.000Z',
    );

    await actions[actionName](input);

    expect(storage.getSavedData()).toEqual(store.getState().appData);
  },
);
