import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import FormScreen from '../../components/form/FormScreen';
import MahField from '../../components/form/MahField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import Grid from '../../components/layout/Grid';
import { hasReadings } from '../../domain/queries/counts';
import { createSetFormSchema } from '../../domain/schemas/forms';
import { useActions, useInitialQuery } from '../../hooks/useAppStore';
import { showToast } from '../../utils/toast';
import BrandField from './BrandField';
import CellCountField from './CellCountField';
import ColorField from './ColorField';
import { getInitialValues } from './initialValues';
import LabelField from './LabelField';
import SizeField from './SizeField';

/** Route params: `setId` edits a set, `sourceSetId` duplicates one, and neither adds one. */
export default function SetEditorScreen({ route }) {
  const { setId, sourceSetId } = route.params ?? {};
  const { createSet, updateSet } = useActions();
  const sets = useInitialQuery(appData => appData.sets);
  const defaultValues = useInitialQuery(appData =>
    getInitialValues(appData.sets, { setId, sourceSetId }),
  );
  const isCellCountLocked = useInitialQuery(appData =>
    hasReadings(appData, setId),
  );
  const editedSet = sets.find(batterySet => batterySet.id === setId);
  const form = useForm({
    resolver: valibotResolver(createSetFormSchema(sets, editedSet)),
    defaultValues,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveEditedSet(fields) {
    await updateSet({ setId, ...fields });
    leaveScreen();
  }

  async function saveNewSet(fields) {
    await createSet(fields);
    showToast(`${fields.label} added`);
    leaveScreen();
  }

  return (
    <FormScreen
      title={editedSet ? 'Edit set' : 'New set'}
      form={form}
      fieldNames={['label', 'brand', 'ratedMah']}
      onSubmit={editedSet ? saveEditedSet : saveNewSet}
    >
      <LabelField form={form} />
      <Grid>
        <SizeField
          form={form}
          sets={sets.filter(batterySet => batterySet !== editedSet)}
        />
        <CellCountField form={form} isLocked={isCellCountLocked} />
      </Grid>
      <BrandField form={form} sets={sets} />
      <MahField form={form} name="ratedMah" label="Rated capacity" />
      <ColorField form={form} />
    </FormScreen>
  );
}
