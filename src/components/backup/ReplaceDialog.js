import { View } from 'react-native';
import { ROW_LAYOUT } from '../../constants/layout';
import { countRecords } from '../../domain/queries/counts';
import { useActions, useInitialQuery } from '../../hooks/useAppStore';
import { formatRecordCounts } from '../../utils/formatNumbers';
import { showToast } from '../../utils/toast';
import CardRow from '../cards/CardRow';
import RowText from '../cards/RowText';
import ConfirmDialog from '../overlays/ConfirmDialog';

/** `appData` is null after a failed load. */
function formatContents(appData) {
  return appData
    ? formatRecordCounts(countRecords(appData))
    : 'Data that could not be opened';
}

export default function ReplaceDialog({ backupData }) {
  const { replaceAppData } = useActions();
  const currentContents = useInitialQuery(formatContents);

  async function handleConfirm() {
    await replaceAppData(backupData);
    showToast('Backup imported');
  }

  return (
    <ConfirmDialog
      icon="tray-arrow-down"
      title="Replace all data?"
      message="The backup replaces everything on this phone. This cannot be undone."
      confirmLabel="Replace"
      onConfirm={handleConfirm}
    >
      <View>
        <CardRow isFirst>
          <View style={ROW_LAYOUT}>
            <RowText
              title="On this phone"
              titleVariant="label"
              subtitle={currentContents}
            />
          </View>
        </CardRow>
        <CardRow isLast>
          <View style={ROW_LAYOUT}>
            <RowText
              title="In the backup"
              titleVariant="label"
              subtitle={formatContents(backupData)}
            />
          </View>
        </CardRow>
      </View>
    </ConfirmDialog>
  );
}
