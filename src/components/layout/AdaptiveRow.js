import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsRowStacked } from '../../hooks/useLayout';

/**
 * Places `accessory` beside `children`. With large text, or with `isContentWide`,
 * it goes below them, indented by `indent`.
 */
export default function AdaptiveRow({
  accessory,
  indent = 0,
  isContentWide,
  style,
  children,
}) {
  const isStacked = useIsRowStacked() || isContentWide;
  return (
    <View style={[isStacked ? styles.column : styles.row, style]}>
      <View style={!isStacked && styles.content}>{children}</View>
      <View
        style={[
          styles.accessory,
          isStacked && [styles.stackedAccessory, { marginLeft: indent }],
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
