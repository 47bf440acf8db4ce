import { useNavigation } from '@react-navigation/native';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { isLabelTaken } from '../../domain/labels';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { showUndoToast } from '../../utils/toast';

/** Returns a function that restores a retired set, or asks for a rename when its label is taken. */
export function useRestoreSet({ id: setId, label }) {
  const navigation = useNavigation();
  const { sets } = useAppData();
  const { restoreSet } = useActions();
  const { openOverlay } = useOverlay();

  return async function restoreOrRename() {
    if (!isLabelTaken(sets, label, setId)) {
      await restoreSet({ setId });
      showUndoToast(`${label} is back in rotation`);
      return;
    }
    openOverlay(
      <ConfirmDialog
        icon="pencil-outline"
        isDestructive={false}
        title={`Rename ${label} first`}
        message={`Another set now has the label ${label}. Give this one a new label, then restore it.`}
        confirmLabel="Rename"
        onConfirm={() => navigation.navigate('SetEditor', { setId })}
      />,
    );
  };
}
