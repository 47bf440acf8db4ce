import { createStore } from 'zustand/vanilla';
import {
  addChargeEvent,
  deleteChargeEvent,
  updateChargeEvent,
} from '../domain/commands/chargeEvents';
import { updatePreferences } from '../domain/commands/preferences';
import { deleteReading, updateReading } from '../domain/commands/readings';
import {
  createSet,
  deleteSet,
  restoreSet,
  retireSet,
  updateSet,
} from '../domain/commands/sets';
import {
  enqueueSet,
  markSetInUse,
  recordCharge,
  returnUnusedSet,
  swapSets,
} from '../domain/commands/transitions';
import { createEmptyAppData } from '../domain/model';
import { createTaskQueue } from './createTaskQueue';
import StorageError from './StorageError';

function throwStorageError(cause) {
  throw new StorageError(cause);
}

/**
 * Actions run one at a time, and each publishes its data only after storage has
 * acknowledged it.
 */
export function createAppStore({ storage, getCurrentTime, generateId }) {
  const { enqueueTask, hasWaitingTasks } = createTaskQueue();

  return createStore((set, get) => {
    function enqueueChange(task) {
      set({ undoSnapshot: null });
      return enqueueTask(task);
    }

    function offerUndo(undoSnapshot) {
      if (!hasWaitingTasks()) {
        set({ undoSnapshot });
      }
    }

    async function saveAndPublish(appData) {
      await storage.save(appData).catch(throwStorageError);
      set({ appData, loadError: null });
    }

    function createAction(command, { isUndoable = false } = {}) {
      return input =>
        enqueueChange(async () => {
          const { appData } = get();
          const context = { currentTime: getCurrentTime(), generateId };
          await saveAndPublish(command(appData, input, context));
          if (isUndoable) {
            offerUndo(appData);
          }
        });
    }

    /** Resolves whether the load succeeded. */
    function loadAppData() {
      return enqueueTask(async () => {
        try {
          const { appData, isPrimaryCorrupt } = await storage.load();
          set({ appData, isPrimaryCorrupt, loadError: null });
          return true;
        } catch (loadError) {
          set({ loadError });
          return false;
        }
      });
    }

    function replaceAppData(appData) {
      return enqueueChange(() => saveAndPublish(appData));
    }

    function eraseAppData() {
      return enqueueChange(async () => {
        await storage.erase().catch(throwStorageError);
        set({ appData: createEmptyAppData(), loadError: null });
      });
    }

    async function undoLastAction() {
      const { undoSnapshot } = get();
      if (undoSnapshot === null) {
        throw new Error('No action to undo: undoSnapshot=null');
      }
      await enqueueChange(async () => {
        try {
          await saveAndPublish(undoSnapshot);
        } catch (error) {
          offerUndo(undoSnapshot);
          throw error;
        }
      });
    }

    const undoable = { isUndoable: true };

    return {
      /** Null until a load, import or erase succeeds. */
      appData: null,
      loadError: null,
      isPrimaryCorrupt: false,
      /** The appData from before the latest action, or null when that cannot be undone. */
      undoSnapshot: null,
      actions: {
        loadAppData,
        replaceAppData,
        eraseAppData,
        undoLastAction,
        acknowledgeCorruption: () => set({ isPrimaryCorrupt: false }),
        createSet: createAction(createSet),
        updateSet: createAction(updateSet),
        deleteSet: createAction(deleteSet),
        updatePreferences: createAction(updatePreferences),
        retireSet: createAction(retireSet, undoable),
        restoreSet: createAction(restoreSet, undoable),
        markSetInUse: createAction(markSetInUse, undoable),
        enqueueSet: createAction(enqueueSet, undoable),
        returnUnusedSet: createAction(returnUnusedSet, undoable),
        swapSets: createAction(swapSets, undoable),
        recordCharge: createAction(recordCharge, undoable),
        addChargeEvent: createAction(addChargeEvent, undoable),
        updateChargeEvent: createAction(updateChargeEvent, undoable),
        deleteChargeEvent: createAction(deleteChargeEvent, undoable),
        updateReading: createAction(updateReading, undoable),
        deleteReading: createAction(deleteReading, undoable),
      },
    };
  });
}
