import { useActions } from '../../hooks/useAppStore';
import { showUndoToast } from '../../utils/toast';
import ChargeForm from './ChargeForm';
import { useChargeForm } from './useChargeForm';

export default function AddPastChargeScreen({ route }) {
  const { addChargeEvent } = useActions();
  const chargeForm = useChargeForm(route.params);
  const { batterySet, leaveScreen } = chargeForm;

  async function handleSubmit(fields) {
    await addChargeEvent({ setId: batterySet.id, ...fields });
    showUndoToast(`Charge added to ${batterySet.label}`);
    leaveScreen();
  }

  return (
    <ChargeForm
      title="Add past charge"
      chargeForm={chargeForm}
      onSubmit={handleSubmit}
    />
  );
}
