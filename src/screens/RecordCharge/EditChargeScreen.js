import Button from '../../components/controls/Button';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { useActions } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { formatDate } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { showUndoToast } from '../../utils/toast';
import ChargeForm from './ChargeForm';
import { useChargeForm } from './useChargeForm';

function formatDeletionMessage({ chargedAt, readings }) {
  const readingsText =
    readings.length === 0
      ? ''
      : ` and its ${formatCount(readings.length, 'reading')}`;
  return `The charge of ${formatDate(chargedAt)}${readingsText} will be removed, and the cycle count goes down by one.`;
}

export default function EditChargeScreen({ route }) {
  const { chargeEventId } = route.params;
  const { updateChargeEvent, deleteChargeEvent } = useActions();
  const { openOverlay } = useOverlay();
  const chargeForm = useChargeForm(route.params);
  const { savedCharge, leaveScreen } = chargeForm;

  async function handleSubmit(fields) {
    await updateChargeEvent({ chargeEventId, ...fields });
    showUndoToast('Charge updated');
    leaveScreen();
  }

  async function deleteCharge() {
    await deleteChargeEvent({ chargeEventId });
    showUndoToast('Charge deleted');
    leaveScreen();
  }

  function handleDelete() {
    openOverlay(
      <ConfirmDialog
        title="Delete this charge?"
        message={formatDeletionMessage(savedCharge)}
        confirmLabel="Delete"
        onConfirm={deleteCharge}
      />,
    );
  }

  return (
    <ChargeForm
      title="Edit charge"
      chargeForm={chargeForm}
      onSubmit={handleSubmit}
    >
      <Button
        label="Delete charge"
        icon="trash-can-outline"
        variant="dangerLink"
        onPress={handleDelete}
      />
    </ChargeForm>
  );
}
