import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import { MAX_TEXT_LENGTHS } from '../../domain/model';
import { listRecentLocations } from '../../domain/queries/locations';
import { locationFormSchema } from '../../domain/schemas/forms';
import { useActions, useInitialQuery } from '../../hooks/useAppStore';
import { useSetActions } from '../../hooks/useSetActions';
import { useSheetController } from '../../hooks/useSheetController';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { useToday } from '../../hooks/useToday';
import { formatAgePhrase } from '../../utils/formatDuration';
import { formatSetSize } from '../../utils/formatNumbers';
import { showUndoToast } from '../../utils/toast';
import ErrorMessage from '../base/ErrorMessage';
import Button from '../controls/Button';
import ChoicePill from '../controls/ChoicePill';
import Pill from '../controls/Pill';
import PillScroller from '../controls/PillScroller';
import TextField from '../form/TextField';
import SetSheet from './SetSheet';

/** Puts a ready set into use. */
export default function UseSheet({ batterySet, hasDetailsLink }) {
  const controller = useSheetController();
  const today = useToday();
  const { markSetInUse } = useActions();
  const { enqueueSet } = useSetActions();
  const { runTask, errorMessage } = useTaskRunner();
  const recentLocations = useInitialQuery(appData =>
    listRecentLocations(appData, batterySet.id),
  );
  const form = useForm({
    resolver: valibotResolver(locationFormSchema),
    defaultValues: { locationNote: '' },
  });
  const typedLocation = useWatch({
    control: form.control,
    name: 'locationNote',
  });

  async function saveLocation({ locationNote }) {
    await markSetInUse({ setId: batterySet.id, locationNote });
    showUndoToast(`${batterySet.label} is in use`);
    await controller.closeSheet();
  }

  async function enqueueAndClose() {
    await enqueueSet(batterySet);
    await controller.closeSheet();
  }

  const handleConfirm = () => runTask(form.handleSubmit(saveLocation));

  return (
    <SetSheet
      controller={controller}
      batterySet={batterySet}
      title={`Use ${batterySet.label}`}
      subtitle={`${formatSetSize(batterySet)} · ready ${formatAgePhrase(batterySet.stateChangedAt, today)}`}
      hasDetailsLink={hasDetailsLink}
    >
      <TextField
        form={form}
        name="locationNote"
        label="Where is it going?"
        placeholder="Such as Wall clock"
        isOptional
        maxCharacters={MAX_TEXT_LENGTHS.locationNote}
        InputComponent={BottomSheetTextInput}
        onSubmitEditing={handleConfirm}
      />
      <PillScroller label="Recent locations">
        {recentLocations.map(location => (
          <ChoicePill
            key={location}
            label={location}
            isSelected={location === typedLocation}
            onPress={() =>
              form.setValue('locationNote', location, { shouldValidate: true })
            }
          />
        ))}
      </PillScroller>
      <ErrorMessage message={errorMessage} isBanner />
      <Button label="Confirm" onPress={handleConfirm} />
      <Pill
        label="Top up first: to charge queue"
        variant="link"
        onPress={() => runTask(enqueueAndClose)}
      />
    </SetSheet>
  );
}
