import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import RowText from '../cards/RowText';
import ColorChip from './ColorChip';

/** A set's color chip beside RowText, whose title defaults to the set's label. */
export default function SetSummary({
  batterySet,
  chipSize,
  style,
  ...textProps
}) {
  return (
    <View style={[styles.row, style]}>
      <ColorChip
        color={batterySet.color}
        cellCount={batterySet.cellCount}
        size={chipSize}
      />
      <RowText title={batterySet.label} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
