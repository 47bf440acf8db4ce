import { ScrollView, StyleSheet, View } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { CONTENT_COLUMN, SPACING } from '../../constants/layout';
import { computeSetStats } from '../../domain/queries/charges';
import { useBottomOffsets } from '../../hooks/useLayout';
import { useSetHistory } from '../../hooks/useSetHistory';
import AverageChartCard from './AverageChartCard';
import CellsCard from './CellsCard';
import ChargesCard from './ChargesCard';
import ManagementCard from './ManagementCard';
import StatsGrid from './StatsGrid';
import SummaryPanel from './SummaryPanel';
import UsageCard from './UsageCard';

export default function SetDetailScreen({ route, navigation }) {
  const { setId } = route.params;
  const { batterySet, charges } = useSetHistory(setId);
  const { scrollPadding } = useBottomOffsets();
  if (!batterySet) {
    return <Screen />;
  }
  const stats = computeSetStats(batterySet, charges);

  return (
    <Screen>
      <ScreenHeader
        title="Set"
        hasBackButton
        actions={
          <IconButton
            icon="pencil-outline"
            label="Edit"
            onPress={() => navigation.navigate('SetEditor', { setId })}
          />
        }
      />
      <ScrollView contentContainerStyle={{ paddingBottom: scrollPadding }}>
        <SummaryPanel batterySet={batterySet} />
        <View style={styles.cards}>
          <StatsGrid batterySet={batterySet} stats={stats} />
          <AverageChartCard charges={charges} ratedMah={batterySet.ratedMah} />
          <CellsCard
            batterySet={batterySet}
            measuredCharge={stats.measuredCharge}
          />
          <ChargesCard setId={setId} charges={charges} />
          <UsageCard setId={setId} />
          <ManagementCard batterySet={batterySet} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.md },
});
