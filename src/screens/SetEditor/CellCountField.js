import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import AppText from '../../components/base/AppText';
import IconButton from '../../components/controls/IconButton';
import Field from '../../components/form/Field';
import InputFrame from '../../components/form/InputFrame';
import { SPACING } from '../../constants/layout';
import { CELL_COUNT_RANGE } from '../../domain/model';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../utils/formatNumbers';

export default function CellCountField({ form, isLocked }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'cellCount',
  });
  const cellCount = field.value;
  useAnnouncement(fieldState.isTouched && formatCount(cellCount, 'cell'));

  function changeCellCount(step) {
    field.onChange(cellCount + step);
    // Marks the field as touched, which enables the announcement.
    field.onBlur();
  }

  return (
    <Field label="Cell count" hint={isLocked && 'Locked: it has readings.'}>
      <InputFrame style={styles.stepper}>
        <IconButton
          icon="minus"
          variant="plain"
          isRepeatable
          label="Fewer cells"
          disabled={isLocked || cellCount === CELL_COUNT_RANGE.min}
          onPress={() => changeCellCount(-1)}
        />
        <AppText variant="input" aria-label={`Cell count, ${cellCount}`}>
          {cellCount}
        </AppText>
        <IconButton
          icon="plus"
          variant="plain"
          isRepeatable
          label="More cells"
          disabled={isLocked || cellCount === CELL_COUNT_RANGE.max}
          onPress={() => changeCellCount(1)}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
});
