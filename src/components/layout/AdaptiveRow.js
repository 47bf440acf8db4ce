import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useLayout';

/** Places `accessory` beside `children`, or below them, indented by `indent`, in a compact layout. */
export default function AdaptiveRow({
  accessory,
  indent = 0,
  style,
  children,
}) {
  const isCompact = useIsCompact();
  return (
    <View style={[isCompact ? styles.column : styles.row, style]}>
      <View style={!isCompact && styles.content}>{children}</View>
      <View
        style={[
          styles.accessory,
          isCompact && [styles.stackedAccessory, { marginLeft: indent }],
        ]}
      >
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.xs },
  content: { flex: 1 },
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  stackedAccessory: { flexWrap: 'wrap', marginBottom: SPACING.xs },
});
