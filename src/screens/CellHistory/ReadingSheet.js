import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import AppText from '../../components/base/AppText';
import ErrorMessage from '../../components/base/ErrorMessage';
import Button from '../../components/controls/Button';
import MahField from '../../components/form/MahField';
import Sheet from '../../components/overlays/Sheet';
import { readingFormSchema } from '../../domain/schemas/forms';
import { useActions } from '../../hooks/useAppStore';
import { useSheetController } from '../../hooks/useSheetController';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import { formatDate } from '../../utils/formatDates';
import { showUndoToast } from '../../utils/toast';

export default function ReadingSheet({ reading }) {
  const controller = useSheetController();
  const { updateReading } = useActions();
  const { runTask, errorMessage } = useTaskRunner();
  const form = useForm({
    resolver: valibotResolver(readingFormSchema),
    defaultValues: { mah: String(reading.mah) },
  });

  async function saveReading({ mah }) {
    if (mah !== reading.mah) {
      await updateReading({ readingId: reading.id, mah });
      showUndoToast('Reading updated');
    }
    await controller.closeSheet();
  }

  const handleSave = () => runTask(form.handleSubmit(saveReading));

  return (
    <Sheet controller={controller} title="Edit reading">
      <AppText role="heading" variant="title">
        Edit reading
      </AppText>
      <MahField
        form={form}
        name="mah"
        label={`Cell ${reading.cellIndex}`}
        hint={`Measured ${formatDate(reading.chargedAt)}`}
        InputComponent={BottomSheetTextInput}
        onSubmitEditing={handleSave}
        selectTextOnFocus
      />
      <ErrorMessage message={errorMessage} isBanner />
      <Button label="Save" onPress={handleSave} />
    </Sheet>
  );
}
