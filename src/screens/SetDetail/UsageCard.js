import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import EmptyRow from '../../components/cards/EmptyRow';
import TitledCard from '../../components/cards/TitledCard';
import Pill from '../../components/controls/Pill';
import { listUsagePeriods } from '../../domain/queries/locations';
import { useAppData } from '../../hooks/useAppStore';
import UsageRow from './UsageRow';

const MAX_ROW_COUNT = 3;

export default function UsageCard({ setId }) {
  const navigation = useNavigation();
  const periods = listUsagePeriods(useAppData(), setId);
  const showAllLabel = `Show all ${periods.length}`;
  return (
    <TitledCard icon="map-marker-path" title="Where it has been">
      {periods.length === 0 && <EmptyRow message="No past uses yet" />}
      {periods.slice(0, MAX_ROW_COUNT).map(period => (
        <UsageRow key={period.id} period={period} />
      ))}
      {periods.length > MAX_ROW_COUNT && (
        <Pill
          label={showAllLabel}
          accessibleName={`${showAllLabel} uses`}
          variant="link"
          onPress={() => navigation.navigate('UsageHistory', { setId })}
          style={styles.link}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end' } });
