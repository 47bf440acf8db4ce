import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { formatDataError } from '../../utils/formatDataError';
import { readBackupFile } from '../../utils/readBackupFile';
import ErrorMessage from '../base/ErrorMessage';
import Dialog from '../overlays/Dialog';
import NoticeDialog from '../overlays/NoticeDialog';
import ReplaceDialog from './ReplaceDialog';

/** Reads and validates `pickedFile`, then asks for confirmation or reports the cause of refusal. */
export default function ImportDialog({ pickedFile }) {
  const colors = useColors();
  const [backupData, setBackupData] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    readBackupFile(pickedFile).then(setBackupData, setError);
  }, [pickedFile]);

  if (backupData) {
    return <ReplaceDialog backupData={backupData} />;
  }
  if (error) {
    return (
      <NoticeDialog
        icon="file-remove-outline"
        title="Could not import"
        message="Backup file is not valid; nothing was changed."
      >
        <ErrorMessage message={formatDataError(error)} isBanner />
      </NoticeDialog>
    );
  }
  return (
    <Dialog
      icon="tray-arrow-down"
      title="Reading backup"
      message="Checking the file. Nothing changes until you confirm."
    >
      <ActivityIndicator
        size="large"
        color={colors.accentText}
        aria-label="Reading"
      />
    </Dialog>
  );
}
