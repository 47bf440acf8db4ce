import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../utils/toast';
import ImportDialog from './ImportDialog';

/** Returns a function that opens the file picker and then the import dialog. */
export function useBackupImport() {
  const { fileTransfer } = useServices();
  const { openOverlay } = useOverlay();

  return async function startImport() {
    try {
      const pickedFile = await fileTransfer.pickFile();
      if (pickedFile) {
        openOverlay(<ImportDialog pickedFile={pickedFile} />);
      }
    } catch {
      showToast('Could not open the file. Try again.', { isError: true });
    }
  };
}
