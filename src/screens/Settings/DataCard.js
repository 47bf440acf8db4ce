import EraseDialog from '../../components/backup/EraseDialog';
import { useBackupImport } from '../../components/backup/useBackupImport';
import MenuRow from '../../components/cards/MenuRow';
import TitledCard from '../../components/cards/TitledCard';
import { countRecords } from '../../domain/queries/counts';
import { useAppData } from '../../hooks/useAppStore';
import { useFileExport } from '../../hooks/useFileExport';
import { useOverlay } from '../../hooks/useOverlay';
import { formatRecordCounts } from '../../utils/formatNumbers';

function ExportRow({ hasData, subtitle, ...rowProps }) {
  return (
    <MenuRow
      subtitle={hasData ? subtitle : 'Nothing to export yet'}
      hasChevron={hasData}
      disabled={!hasData}
      {...rowProps}
    />
  );
}

export default function DataCard() {
  const counts = countRecords(useAppData());
  const { setCount, chargeCount } = counts;
  const { shareBackup, saveBackup, shareCsv } = useFileExport();
  const startImport = useBackupImport();
  const { openOverlay } = useOverlay();

  function handleErase() {
    const lostData =
      setCount === 0
        ? 'your settings'
        : `${formatRecordCounts(counts, ', ')} and your settings`;
    openOverlay(<EraseDialog lostData={lostData} />);
  }

  return (
    <TitledCard icon="database-outline" title="Your data">
      <ExportRow
        icon="export-variant"
        title="Export backup"
        subtitle="Share all data as a JSON file"
        hasData={setCount > 0}
        onPress={shareBackup}
      />
      <ExportRow
        icon="content-save-outline"
        title="Save backup to a folder"
        subtitle="The same file, without the share sheet"
        hasData={setCount > 0}
        onPress={saveBackup}
      />
      <MenuRow
        icon="tray-arrow-down"
        title="Import backup"
        subtitle="Replaces everything on this phone"
        hasChevron
        onPress={startImport}
      />
      <ExportRow
        icon="table"
        title="Export for a spreadsheet"
        subtitle="Charges and readings as CSV"
        hasData={chargeCount > 0}
        onPress={shareCsv}
      />
      <MenuRow
        icon="trash-can-outline"
        title="Erase all data"
        subtitle={formatRecordCounts(counts)}
        isDestructive
        onPress={handleErase}
      />
    </TitledCard>
  );
}
