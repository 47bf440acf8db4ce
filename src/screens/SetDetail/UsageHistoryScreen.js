import CardList from '../../components/cards/CardList';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { listUsagePeriods } from '../../domain/queries/locations';
import { getRecord } from '../../domain/records';
import { useAppData } from '../../hooks/useAppStore';
import UsageRow from './UsageRow';

export default function UsageHistoryScreen({ route }) {
  const { setId } = route.params;
  const appData = useAppData();
  return (
    <Screen>
      <ScreenHeader
        title={getRecord(appData.sets, setId).label}
        hasBackButton
      />
      <CardList
        icon="map-marker-path"
        title="Where it has been"
        items={listUsagePeriods(appData, setId)}
        renderRow={period => <UsageRow period={period} />}
        emptyMessage="No past uses yet"
      />
    </Screen>
  );
}
