import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { formatMah } from '../../utils/formatNumbers';
import AppText from '../base/AppText';

function LegendEntry({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View style={styles.symbol}>{children}</View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export default function ChartLegend({ seriesLabel, hasBand, ratedMah }) {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <LegendEntry label={seriesLabel}>
        <View style={styles.line} />
      </LegendEntry>
      {hasBand && (
        <LegendEntry label="Min to max">
          <View style={styles.band} />
        </LegendEntry>
      )}
      <LegendEntry label={`Rated ${formatMah(ratedMah)}`}>
        <View style={styles.dash} />
        <View style={styles.dash} />
      </LegendEntry>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  symbol: { width: 14, flexDirection: 'row', gap: 3 },
  line: {
    flex: 1,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.chartLine,
  },
  band: {
    flex: 1,
    height: 10,
    borderRadius: 2,
    backgroundColor: colors.chartBand,
  },
  dash: { flex: 1, height: 2, backgroundColor: colors.textSecondary },
}));
