import { useNavigation } from '@react-navigation/native';
import EmptyRow from '../../components/cards/EmptyRow';
import TitledCard from '../../components/cards/TitledCard';
import { listUsagePeriods } from '../../domain/queries/locations';
import { useAppData } from '../../hooks/useAppStore';
import UsageRow from './UsageRow';
import ShowAllLink, { MAX_CARD_ROW_COUNT } from './ShowAllLink';

export default function UsageCard({ setId }) {
  const navigation = useNavigation();
  const periods = listUsagePeriods(useAppData(), setId);
  return (
    <TitledCard icon="map-marker-path" title="Where it has been">
      {periods.length === 0 && <EmptyRow message="No past uses yet" />}
      {periods.slice(0, MAX_CARD_ROW_COUNT).map(period => (
        <UsageRow key={period.id} period={period} />
      ))}
      {periods.length > MAX_CARD_ROW_COUNT && (
        <ShowAllLink
          count={periods.length}
          pluralNoun="uses"
          onPress={() => navigation.navigate('UsageHistory', { setId })}
        />
      )}
    </TitledCard>
  );
}
