import Grid from '../../components/layout/Grid';
import { useToday } from '../../hooks/useToday';
import { formatRecentDate } from '../../utils/formatDates';
import {
  formatCellCoverage,
  formatMah,
  formatPercent,
} from '../../utils/formatNumbers';
import StatCard from './StatCard';

export default function StatsGrid({ batterySet, stats }) {
  const today = useToday();
  const {
    cycleCount,
    lastChargedAt,
    measuredCharge,
    latestAverage,
    ratedPercent,
    spreadMah,
    spreadPercent,
  } = stats;
  const averageSource = measuredCharge
    ? `${formatCellCoverage(measuredCharge.readings.length, batterySet.cellCount)} · ${formatRecentDate(measuredCharge.chargedAt, today)}`
    : 'Not measured';

  return (
    <Grid>
      <StatCard
        title="Cycles"
        value={cycleCount}
        caption={
          lastChargedAt
            ? `Last charged ${formatRecentDate(lastChargedAt, today)}`
            : 'Not charged yet'
        }
      />
      <StatCard
        title="Latest average"
        value={latestAverage}
        unit="mAh"
        caption={averageSource}
      />
      <StatCard
        title="Of rated"
        value={ratedPercent?.toFixed(1) ?? null}
        unit="%"
        caption={`Rated ${formatMah(batterySet.ratedMah)}`}
      />
      <StatCard
        title="Spread"
        value={spreadMah}
        unit="mAh"
        caption={
          spreadPercent === null
            ? 'Needs two readings'
            : `${formatPercent(spreadPercent)} of the average`
        }
      />
    </Grid>
  );
}
