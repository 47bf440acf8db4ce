import { StyleSheet } from 'react-native';
import AppText from '../../components/base/AppText';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import { SPACING } from '../../constants/layout';
import { formatDateRange } from '../../utils/formatDates';
import { countElapsedDays, formatDuration } from '../../utils/formatDuration';

export default function UsageRow({ period }) {
  const { locationNote, startedAt, endedAt } = period;
  const dayCount = countElapsedDays(startedAt, endedAt);
  return (
    <AdaptiveRow
      accessory={
        <AppText variant="label">
          {dayCount === 0 ? 'Same day' : formatDuration(dayCount)}
        </AppText>
      }
      style={styles.row}
    >
      <AppText
        variant="heading"
        color={locationNote ? 'text' : 'textSecondary'}
      >
        {locationNote ?? 'No location'}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatDateRange(startedAt, endedAt)}
      </AppText>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
