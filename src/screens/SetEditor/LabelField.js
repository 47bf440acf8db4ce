import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import TextField from '../../components/form/TextField';
import ColorChip from '../../components/sets/ColorChip';
import { CHIP_SIZES, SPACING } from '../../constants/layout';
import { MAX_TEXT_LENGTHS } from '../../domain/model';

const LABEL_HEIGHT = 24;

/** The label input, beside a live preview of the set's color chip. */
export default function LabelField({ form }) {
  const { fontScale } = useWindowDimensions();
  const [color, cellCount] = useWatch({
    control: form.control,
    name: ['color', 'cellCount'],
  });
  return (
    <View style={styles.row}>
      <View style={{ marginTop: LABEL_HEIGHT * fontScale }}>
        <ColorChip color={color} cellCount={cellCount} size={CHIP_SIZES.card} />
      </View>
      <TextField
        form={form}
        name="label"
        nextName="brand"
        label="Label"
        placeholder="Such as A1"
        maxCharacters={MAX_TEXT_LENGTHS.label}
        autoCorrect={false}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
