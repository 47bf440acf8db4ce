import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import {
  getChargePosition,
  getMahByCell,
  listCharges,
} from '../../domain/queries/charges';
import { getRecord } from '../../domain/records';
import { createChargeFormSchema } from '../../domain/schemas/forms';
import { useInitialQuery } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';

/** Returns the `chargeForm` prop of ChargeForm. Without `chargeEventId` the charge is new. */
export function useChargeForm({ setId, chargeEventId }) {
  const { getCurrentTime } = useServices();
  const [openedAt] = useState(getCurrentTime);
  const batterySet = useInitialQuery(appData => getRecord(appData.sets, setId));
  const charges = useInitialQuery(appData => listCharges(appData, setId));
  const savedCharge = useMemo(
    () => charges.find(charge => charge.id === chargeEventId),
    [charges, chargeEventId],
  );
  const hasSavedReadings = Boolean(savedCharge?.stats);

  const form = useForm({
    resolver: valibotResolver(
      createChargeFormSchema({
        getCurrentTime,
        savedChargedAt: savedCharge?.chargedAt,
      }),
    ),
    defaultValues: {
      chargedAt: savedCharge?.chargedAt ?? openedAt,
      hasReadings: hasSavedReadings,
      mahByCell: getMahByCell(savedCharge, batterySet.cellCount).map(mah =>
        String(mah ?? ''),
      ),
      note: savedCharge?.note ?? '',
    },
    // The library focuses errors in mount order, and the cell fields can mount after the note.
    shouldFocusError: false,
  });
  // A change of hasReadings alone loses no input, so it needs no confirmation.
  const { dirtyFields } = form.formState;
  const isEdited =
    dirtyFields.chargedAt ||
    dirtyFields.note ||
    dirtyFields.mahByCell?.includes(true);
  const leaveScreen = useDiscardGuard(Boolean(isEdited));

  const chargedAt = useWatch({ control: form.control, name: 'chargedAt' });
  const position = useMemo(
    () =>
      getChargePosition(
        charges,
        { createdAt: openedAt, ...savedCharge, chargedAt },
        batterySet.cellCount,
      ),
    [charges, openedAt, savedCharge, chargedAt, batterySet],
  );

  return {
    form,
    batterySet,
    savedCharge,
    hasSavedReadings,
    position,
    leaveScreen,
  };
}
