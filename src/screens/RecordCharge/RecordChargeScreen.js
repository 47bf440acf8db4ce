import { StackActions } from '@react-navigation/native';
import { useSetActions } from '../../hooks/useSetActions';
import ChargeForm from './ChargeForm';
import { useChargeForm } from './useChargeForm';

/** Records the charge of a queued set and returns to Home. */
export default function RecordChargeScreen({ route }) {
  const { recordCharge } = useSetActions();
  const chargeForm = useChargeForm(route.params);

  async function handleSubmit(fields) {
    await recordCharge(chargeForm.batterySet, fields);
    chargeForm.leaveScreen(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  return (
    <ChargeForm
      title="Record charge"
      chargeForm={chargeForm}
      onSubmit={handleSubmit}
    />
  );
}
