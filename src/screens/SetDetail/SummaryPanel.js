import { StyleSheet, View } from 'react-native';
import AppText from '../../components/base/AppText';
import HeroCard from '../../components/cards/HeroCard';
import HeaderPanel from '../../components/layout/HeaderPanel';
import SetSummary from '../../components/sets/SetSummary';
import StateBadge from '../../components/sets/StateBadge';
import { CHIP_SIZES, SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { formatAgePhrase } from '../../utils/formatDuration';
import { formatMah, formatSetSize } from '../../utils/formatNumbers';
import { hasLongText } from '../../utils/textLength';
import StateActions from './StateActions';

export default function SummaryPanel({ batterySet }) {
  const today = useToday();
  const isStacked = useIsCompact() || hasLongText(batterySet);
  const { brand, ratedMah, locationNote, stateChangedAt, retired } = batterySet;
  const subtitle = [formatSetSize(batterySet), brand, formatMah(ratedMah)]
    .filter(Boolean)
    .join(' · ');
  const location = locationNote && !retired && (
    <AppText variant="label" color="onHeader">
      {locationNote}
    </AppText>
  );

  return (
    <HeaderPanel>
      <SetSummary
        batterySet={batterySet}
        chipSize={CHIP_SIZES.header}
        titleVariant={hasLongText(batterySet) ? 'title' : 'display'}
        titleRole="heading"
        subtitle={subtitle}
        isOnHeader
        style={styles.summary}
      />
      <HeroCard>
        <View style={styles.stateRow}>
          <StateBadge batterySet={batterySet} />
          <View style={styles.location}>{!isStacked && location}</View>
          <AppText variant="caption" color="onHeaderMuted" style={styles.age}>
            {retired
              ? 'Hidden from Home'
              : formatAgePhrase(stateChangedAt, today)}
          </AppText>
        </View>
        {isStacked && location}
        <StateActions batterySet={batterySet} />
      </HeroCard>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 14 },
  stateRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  location: { flex: 1 },
  age: { flexShrink: 1, textAlign: 'right' },
});
