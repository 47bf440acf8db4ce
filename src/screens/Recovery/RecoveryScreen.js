import EraseDialog from '../../components/backup/EraseDialog';
import { useBackupImport } from '../../components/backup/useBackupImport';
import Button from '../../components/controls/Button';
import Pill from '../../components/controls/Pill';
import MessagePage from '../../components/layout/MessagePage';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useActions } from '../../hooks/useAppStore';
import { useFileExport } from '../../hooks/useFileExport';
import { useOverlay } from '../../hooks/useOverlay';
import { formatDataError } from '../../utils/formatDataError';
import { hideToast, showToast } from '../../utils/toast';

function getExplanation(loadError) {
  if (loadError.code === 'newerVersion') {
    return {
      icon: 'update',
      title: 'Update Rotacell',
      message:
        'Your data was saved by a newer version of Rotacell. Update the app to open it. Nothing has been changed.',
    };
  }
  return {
    icon: 'database-off-outline',
    title: 'Could not open your data',
    message: `${formatDataError(loadError)} Nothing has been changed or deleted.`,
  };
}

export default function RecoveryScreen({ loadError }) {
  const { loadAppData } = useActions();
  const { shareRawData } = useFileExport();
  const startImport = useBackupImport();
  const { openOverlay } = useOverlay();

  async function handleRetry() {
    hideToast();
    const isLoaded = await loadAppData();
    if (!isLoaded) {
      showToast('Your data still could not be opened.', { isError: true });
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Recovery" />
      <MessagePage {...getExplanation(loadError)}>
        <Button label="Try again" icon="refresh" onPress={handleRetry} />
        <Button
          label="Share the data file"
          variant="secondary"
          onPress={shareRawData}
        />
        <Button
          label="Import a backup"
          variant="secondary"
          onPress={startImport}
        />
        <Pill
          label="Erase and start again"
          variant="dangerLink"
          onPress={() =>
            openOverlay(<EraseDialog lostData="the unreadable data" />)
          }
        />
      </MessagePage>
    </Screen>
  );
}
