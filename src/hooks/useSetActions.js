import { showUndoToast } from '../utils/toast';
import { useActions } from './useAppStore';

/** The actions that several screens share, each followed by its toast. They reject on failure. */
export function useSetActions() {
  const actions = useActions();

  return {
    async enqueueSet({ id, label }) {
      await actions.enqueueSet({ setId: id });
      showUndoToast(`${label} is in the charge queue`);
    },
    async returnUnusedSet({ id, label }) {
      await actions.returnUnusedSet({ setId: id });
      showUndoToast(`${label} is ready again`);
    },
    async recordCharge({ id, label }, chargeFields) {
      await actions.recordCharge({ setId: id, ...chargeFields });
      showUndoToast(`${label} is charged and ready`);
    },
  };
}
