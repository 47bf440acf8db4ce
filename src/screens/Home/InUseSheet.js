import ErrorMessage from '../../components/base/ErrorMessage';
import Button from '../../components/controls/Button';
import SetSheet from '../../components/sets/SetSheet';
import { findSwapCandidate, getRotation } from '../../domain/queries/rotation';
import { useActions, useInitialQuery } from '../../hooks/useAppStore';
import { useSetActions } from '../../hooks/useSetActions';
import { useSheetController } from '../../hooks/useSheetController';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { useToday } from '../../hooks/useToday';
import { formatAgePhrase } from '../../utils/formatDuration';
import { showUndoToast } from '../../utils/toast';
import SwapCard from './SwapCard';

export default function InUseSheet({ batterySet }) {
  const controller = useSheetController();
  const { swapSets } = useActions();
  const { enqueueSet, returnUnusedSet } = useSetActions();
  const { runTask, errorMessage } = useTaskRunner();
  const incomingSet = useInitialQuery(appData =>
    findSwapCandidate(getRotation(appData), batterySet),
  );
  const age = formatAgePhrase(batterySet.stateChangedAt, useToday());

  async function swapOutgoingSet(outgoingSet) {
    await swapSets({
      outgoingSetId: outgoingSet.id,
      incomingSetId: incomingSet.id,
    });
    showUndoToast(`Swapped ${outgoingSet.label} for ${incomingSet.label}`);
  }

  function runAndClose(action) {
    return runTask(async () => {
      await action(batterySet);
      await controller.closeSheet();
    });
  }

  return (
    <SetSheet
      controller={controller}
      batterySet={batterySet}
      title={batterySet.label}
      subtitle={`In ${batterySet.locationNote ?? 'use'} ${age}`}
      hasDetailsLink
    >
      <SwapCard
        outgoingSet={batterySet}
        incomingSet={incomingSet}
        onSwap={() => runAndClose(swapOutgoingSet)}
      />
      <ErrorMessage message={errorMessage} isBanner />
      <Button
        label="To charge queue"
        variant="secondary"
        onPress={() => runAndClose(enqueueSet)}
      />
      <Button
        label="Put back unused"
        variant="secondary"
        onPress={() => runAndClose(returnUnusedSet)}
      />
    </SetSheet>
  );
}
