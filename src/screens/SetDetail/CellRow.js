import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/base/AppText';
import Icon from '../../components/base/Icon';
import Touchable from '../../components/controls/Touchable';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useLayout';
import {
  formatMah,
  formatSignedNumber,
  MISSING_VALUE,
} from '../../utils/formatNumbers';
import DifferenceBar from './DifferenceBar';

/** Minimum widths at font scale 1. They align the bars of all rows. */
const COLUMN_WIDTHS = { name: 48, difference: 38, reading: 68 };

export default function CellRow({ cell, scaleMah, onPress }) {
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const getColumnStyle = column => ({
    minWidth: COLUMN_WIDTHS[column] * fontScale,
  });
  const { cellIndex, mah, differenceMah } = cell;
  const hasReading = mah !== null;
  const spokenValue = hasReading
    ? `${formatMah(mah)}, ${formatSignedNumber(differenceMah)} from average`
    : 'no reading';

  const difference = hasReading && (
    <View style={styles.columns}>
      <View style={styles.flexibleColumn}>
        <DifferenceBar ratio={differenceMah / scaleMah} />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        isTabular
        style={[styles.number, getColumnStyle('difference')]}
      >
        {formatSignedNumber(differenceMah)}
      </AppText>
    </View>
  );

  return (
    <Touchable
      label={`Cell ${cellIndex}, ${spokenValue}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.columns}>
        <AppText
          variant="label"
          style={getColumnStyle('name')}
        >{`Cell ${cellIndex}`}</AppText>
        <View style={styles.flexibleColumn}>{!isCompact && difference}</View>
        <AppText
          variant="label"
          isTabular
          style={[styles.number, getColumnStyle('reading')]}
        >
          {hasReading ? formatMah(mah) : MISSING_VALUE}
        </AppText>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      {isCompact && difference}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_HEIGHTS.touchTarget,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  flexibleColumn: { flex: 1 },
  number: { textAlign: 'right' },
});
