import { useMemo } from 'react';
import TitledCard from '../../components/cards/TitledCard';
import CapacityChart from '../../components/chart/CapacityChart';

function buildPoints(charges) {
  return charges
    .filter(charge => charge.stats !== null)
    .map(({ id, chargedAt, stats }) => ({
      id,
      chargedAt,
      mah: stats.averageMah,
      ...stats,
    }))
    .reverse();
}

function formatRange({ readingCount, minMah, maxMah }) {
  return readingCount === 1 ? '1 cell' : `${minMah} to ${maxMah}`;
}

export default function AverageChartCard({ charges, ratedMah }) {
  const points = useMemo(() => buildPoints(charges), [charges]);
  return (
    <TitledCard icon="chart-line" title="Average per charge">
      <CapacityChart
        points={points}
        ratedMah={ratedMah}
        seriesLabel="Average"
        formatDetail={formatRange}
      />
    </TitledCard>
  );
}
