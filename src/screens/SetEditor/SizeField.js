import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ControlSurface from '../../components/controls/ControlSurface';
import Touchable from '../../components/controls/Touchable';
import Field from '../../components/form/Field';
import InputFrame from '../../components/form/InputFrame';
import { RADII, SPACING } from '../../constants/layout';
import { BATTERY_SIZES } from '../../domain/model';
import { listBrandSuggestions } from '../../domain/queries/setSuggestions';
import { matchesSuggestion } from './matchesSuggestion';

export default function SizeField({ form, sets }) {
  const { field } = useController({ control: form.control, name: 'size' });

  // A capacity that came from a chip or a duplicated set is wrong for the other size.
  function changeSize(size) {
    const isSuggested = listBrandSuggestions(sets, field.value).some(
      suggestion => matchesSuggestion(form.getValues(), suggestion),
    );
    if (size !== field.value && isSuggested) {
      form.setValue('ratedMah', '', { shouldDirty: true });
    }
    field.onChange(size);
  }

  return (
    <Field label="Size">
      <InputFrame role="radiogroup" aria-label="Size">
        {BATTERY_SIZES.map(size => (
          <Touchable
            key={size}
            role="radio"
            label={size}
            aria-checked={size === field.value}
            onPress={() => changeSize(size)}
            style={styles.segment}
          >
            <ControlSurface
              variant={size === field.value ? 'primary' : 'plain'}
              label={size}
              style={styles.surface}
            />
          </Touchable>
        ))}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, alignSelf: 'stretch', padding: SPACING.xs },
  surface: { flexGrow: 1, borderRadius: RADII.input - SPACING.xs },
});
