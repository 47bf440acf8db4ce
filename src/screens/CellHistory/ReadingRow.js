import { StyleSheet, View } from 'react-native';
import RowText from '../../components/cards/RowText';
import IconButton from '../../components/controls/IconButton';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { ROW_LAYOUT, SPACING } from '../../constants/layout';
import { useActions } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { formatDate } from '../../utils/formatDates';
import { formatMah } from '../../utils/formatNumbers';
import { showUndoToast } from '../../utils/toast';
import ReadingSheet from './ReadingSheet';

export default function ReadingRow({ reading, detail }) {
  const actions = useActions();
  const { openOverlay } = useOverlay();
  const date = formatDate(reading.chargedAt);

  async function deleteReading() {
    await actions.deleteReading({ readingId: reading.id });
    showUndoToast('Reading deleted');
  }

  function handleDelete() {
    openOverlay(
      <ConfirmDialog
        title="Delete this reading?"
        message={`The reading of ${formatMah(reading.mah)} from ${date} will be removed. Its charge still counts as a cycle.`}
        confirmLabel="Delete"
        onConfirm={deleteReading}
      />,
    );
  }

  return (
    <View style={styles.row}>
      <RowText
        title={formatMah(reading.mah)}
        subtitle={`${date} · ${detail}`}
      />
      <IconButton
        icon="pencil-outline"
        variant="muted"
        label={`Edit reading, ${date}`}
        onPress={() => openOverlay(<ReadingSheet reading={reading} />)}
      />
      <IconButton
        icon="trash-can-outline"
        variant="muted"
        label={`Delete reading, ${date}`}
        onPress={handleDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, gap: SPACING.xs, paddingRight: SPACING.sm },
});
