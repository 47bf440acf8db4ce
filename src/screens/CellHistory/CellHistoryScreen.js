import { useMemo } from 'react';
import CardList from '../../components/cards/CardList';
import TitledCard from '../../components/cards/TitledCard';
import CapacityChart from '../../components/chart/CapacityChart';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { listCellReadings } from '../../domain/queries/charges';
import { computePercent } from '../../domain/statistics';
import { useSetHistory } from '../../hooks/useSetHistory';
import { formatPercent } from '../../utils/formatNumbers';
import CellSwitcher from './CellSwitcher';
import ReadingRow from './ReadingRow';

export default function CellHistoryScreen({ route, navigation }) {
  const { setId, cellIndex } = route.params;
  const { batterySet, charges } = useSetHistory(setId);
  const { label, cellCount, ratedMah } = batterySet;
  const readings = useMemo(
    () => listCellReadings(charges, cellIndex),
    [charges, cellIndex],
  );
  const points = useMemo(() => [...readings].reverse(), [readings]);
  const formatRatedPercent = ({ mah }) =>
    `${formatPercent(computePercent(mah, ratedMah))} of rated`;

  return (
    <Screen>
      <ScreenHeader title={`${label} · Cell ${cellIndex}`} hasBackButton />
      <CardList
        icon="gauge"
        title="Readings"
        items={readings}
        renderRow={reading => (
          <ReadingRow reading={reading} detail={formatRatedPercent(reading)} />
        )}
        emptyMessage="This cell has not been measured"
        header={
          <>
            {cellCount > 1 && (
              <CellSwitcher
                cellCount={cellCount}
                selectedIndex={cellIndex}
                onSelect={selectedIndex =>
                  navigation.setParams({ cellIndex: selectedIndex })
                }
              />
            )}
            <TitledCard icon="chart-line" title="Readings over time">
              <CapacityChart
                points={points}
                ratedMah={ratedMah}
                seriesLabel="Reading"
                formatDetail={formatRatedPercent}
              />
            </TitledCard>
          </>
        }
      />
    </Screen>
  );
}
