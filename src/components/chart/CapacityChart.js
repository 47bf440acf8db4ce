import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { formatDate, formatDateRange } from '../../utils/formatDates';
import { formatMah } from '../../utils/formatNumbers';
import AppText from '../base/AppText';
import IconTile from '../base/IconTile';
import { CHART_HEIGHT, computeChartGeometry } from './chartGeometry';
import ChartLegend from './ChartLegend';
import ChartPlot from './ChartPlot';

function formatSummary(seriesLabel, points, ratedMah) {
  const first = points[0];
  const last = points.at(-1);
  const values =
    points.length === 1
      ? formatMah(last.mah)
      : `${points.length} points from ${first.mah} to ${formatMah(last.mah)}`;
  return `${seriesLabel} chart: ${values}, ${formatDateRange(first.chargedAt, last.chargedAt)}, rated ${formatMah(ratedMah)}.`;
}

/**
 * Capacity over time. `points` are { id, chargedAt, mah }, oldest first, with minMah and
 * maxMah to draw a band. `formatDetail(point)` completes the selected point's readout.
 */
export default function CapacityChart({
  points,
  ratedMah,
  seriesLabel,
  formatDetail,
}) {
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState(null);
  const geometry = useMemo(
    () =>
      width > 0 && points.length > 0
        ? computeChartGeometry({ points, ratedMah, width })
        : null,
    [points, ratedMah, width],
  );

  if (points.length === 0) {
    return (
      <View style={styles.emptyState}>
        <IconTile name="chart-line" />
        <AppText variant="heading" isCentered>
          No readings yet
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          Add your charger’s mAh to a charge.
        </AppText>
      </View>
    );
  }

  const selectedPoint =
    points.find(point => point.id === selectedId) ?? points.at(-1);

  return (
    <View style={styles.chart}>
      <View style={styles.readout}>
        <AppText variant="heading">{formatMah(selectedPoint.mah)}</AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${formatDate(selectedPoint.chargedAt)} · ${formatDetail(selectedPoint)}`}</AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={formatSummary(seriesLabel, points, ratedMah)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {geometry && (
          <ChartPlot
            geometry={geometry}
            selectedIndex={points.indexOf(selectedPoint)}
            onSelect={index => setSelectedId(points[index].id)}
          />
        )}
      </View>
      <ChartLegend
        seriesLabel={seriesLabel}
        hasBand={selectedPoint.minMah !== undefined}
        ratedMah={ratedMah}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm, padding: 14 },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  plot: { height: CHART_HEIGHT },
  emptyState: { alignItems: 'center', gap: 6, padding: SPACING.xl },
});
