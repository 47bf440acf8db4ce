import { useActions } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../utils/toast';
import ConfirmDialog from '../overlays/ConfirmDialog';

/** `lostData` names what is erased. */
export default function EraseDialog({ lostData }) {
  const { eraseAppData } = useActions();
  const { fileTransfer } = useServices();

  async function handleConfirm() {
    await eraseAppData();
    await fileTransfer.clearExports();
    showToast('All data erased');
  }

  return (
    <ConfirmDialog
      title="Erase all data?"
      message={`This removes ${lostData} from this phone. It cannot be undone.`}
      confirmLabel="Erase"
      onConfirm={handleConfirm}
      formatError={() => 'Could not erase everything. Try again.'}
    />
  );
}
