import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import CardRow from '../../components/cards/CardRow';
import MenuRow from '../../components/cards/MenuRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { countSetRecords } from '../../domain/queries/counts';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { formatCount } from '../../utils/formatNumbers';
import {
  showActionErrorToast,
  showToast,
  showUndoToast,
} from '../../utils/toast';

export default function ManagementCard({ batterySet }) {
  const navigation = useNavigation();
  const appData = useAppData();
  const actions = useActions();
  const { openOverlay } = useOverlay();
  const { id: setId, label, retired } = batterySet;

  async function retireSet() {
    await actions.retireSet({ setId });
    showUndoToast(`${label} is retired`);
  }

  async function deleteSet() {
    await actions.deleteSet({ setId });
    showToast(`${label} deleted`);
    navigation.goBack();
  }

  function handleDelete() {
    const { chargeCount, readingCount } = countSetRecords(appData, setId);
    const lossText = `Its ${formatCount(chargeCount, 'charge')} and ${formatCount(readingCount, 'reading')} will be lost.`;
    openOverlay(
      <ConfirmDialog
        title={`Delete ${label}?`}
        message={
          retired
            ? lossText
            : `${lossText} To keep its history, retire it instead.`
        }
        confirmLabel="Delete"
        onConfirm={deleteSet}
      />,
    );
  }

  return (
    <View>
      <CardRow isFirst>
        <MenuRow
          icon="content-copy"
          title="Duplicate"
          onPress={() =>
            navigation.navigate('SetEditor', { sourceSetId: setId })
          }
        />
      </CardRow>
      {!retired && (
        <CardRow>
          <MenuRow
            icon="archive-outline"
            title="Retire"
            onPress={() => retireSet().catch(showActionErrorToast)}
          />
        </CardRow>
      )}
      <CardRow isLast>
        <MenuRow
          icon="trash-can-outline"
          title="Delete"
          isDestructive
          onPress={handleDelete}
        />
      </CardRow>
    </View>
  );
}
