import { useMemo } from 'react';
import { listCharges } from '../domain/queries/charges';
import { useAppData } from './useAppStore';

/** Returns a set and its charges, newest first. `batterySet` is undefined after its deletion. */
export function useSetHistory(setId) {
  const appData = useAppData();
  return useMemo(
    () => ({
      batterySet: appData.sets.find(batterySet => batterySet.id === setId),
      charges: listCharges(appData, setId),
    }),
    [appData, setId],
  );
}
