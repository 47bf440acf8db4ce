import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { SIZE_FILTERS } from '../../domain/model';
import ChoicePill from '../controls/ChoicePill';

export default function SizeFilter({
  label,
  value,
  onChange,
  isOnHeader,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {SIZE_FILTERS.map(sizeFilter => (
        <ChoicePill
          key={sizeFilter}
          label={sizeFilter}
          isSelected={sizeFilter === value}
          isOnHeader={isOnHeader}
          onPress={() => onChange(sizeFilter)}
          style={!isOnHeader && styles.growingPill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  // Unlike CSS, Yoga stretches a row with growing children over its siblings.
  growingPill: { flexGrow: 1, flexBasis: 0 },
});
