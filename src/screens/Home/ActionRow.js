import { StyleSheet } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import SetSummary from '../../components/sets/SetSummary';
import { CHIP_SIZES, ROW_LAYOUT, SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useLayout';
import { hasLongText } from '../../utils/textLength';
import RowEntrance from './RowEntrance';

/** A pressable set summary with its `actions` as separate controls. */
export default function ActionRow({
  batterySet,
  subtitle,
  accessibleName,
  onPress,
  actions,
}) {
  const isCompact = useIsCompact();
  return (
    <RowEntrance>
      <AdaptiveRow
        accessory={actions}
        isContentWide={isCompact || hasLongText(batterySet)}
        indent={CHIP_SIZES.row + 2 * SPACING.md}
        style={styles.row}
      >
        <Touchable label={accessibleName} onPress={onPress}>
          <SetSummary
            batterySet={batterySet}
            subtitle={subtitle}
            style={styles.summary}
          />
        </Touchable>
      </AdaptiveRow>
    </RowEntrance>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md, rowGap: 0 },
  summary: { ...ROW_LAYOUT, paddingRight: 0 },
});
