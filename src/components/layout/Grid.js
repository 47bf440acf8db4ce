import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useLayout';

/** Lays `children` out in two columns, or in one in a compact layout. */
export default function Grid({ children }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isCompact && styles.fullWidth]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.md / 2,
  },
  cell: { width: '50%', paddingHorizontal: SPACING.md / 2 },
  fullWidth: { width: '100%' },
});
