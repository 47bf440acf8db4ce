import { serializeCsv } from '../domain/backup/csvFormat';
import { serializeAppData } from '../domain/backup/jsonFormat';
import { encodeBase64 } from '../utils/base64';
import { formatDate } from '../utils/formatDates';
import { showToast } from '../utils/toast';
import { useAppData } from './useAppStore';
import { useServices } from './useServices';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };
const SHARE_LOCK_TIMEOUT_MS = 1500;

function showExportError() {
  showToast('Could not export the file. Check your free space and try again.', {
    isError: true,
  });
}

/** Returns the export operations. Each reports its own failure, and cancelling is silent. */
export function useFileExport() {
  const { fileTransfer, storage, getCurrentTime } = useServices();
  const appData = useAppData();

  function buildFile(baseName, extension, base64) {
    const date = formatDate(getCurrentTime(), 'YYYY-MM-DD');
    return {
      fileName: `rotacell-${baseName}-${date}.${extension}`,
      mimeType: MIME_TYPES[extension],
      base64,
    };
  }

  function buildBackupFile() {
    return buildFile('backup', 'json', encodeBase64(serializeAppData(appData)));
  }

  // On Android the share promise can stay pending, so the timeout releases the pressed control.
  function shareFile(file) {
    return Promise.race([
      fileTransfer.shareFile(file).catch(showExportError),
      new Promise(resolve => setTimeout(resolve, SHARE_LOCK_TIMEOUT_MS)),
    ]);
  }

  async function saveBackup() {
    const isSaved = await fileTransfer
      .saveFile(buildBackupFile())
      .catch(showExportError);
    if (isSaved) {
      showToast('Backup saved');
    }
  }

  async function shareRawData() {
    try {
      await shareFile(
        buildFile('unreadable', 'json', await storage.readRawData()),
      );
    } catch {
      showToast('The data file could not be read, so it cannot be shared.', {
        isError: true,
      });
    }
  }

  return {
    shareBackup: () => shareFile(buildBackupFile()),
    shareCsv: () =>
      shareFile(
        buildFile('readings', 'csv', encodeBase64(serializeCsv(appData))),
      ),
    saveBackup,
    shareRawData,
  };
}
