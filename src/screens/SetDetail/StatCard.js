import { StyleSheet, View } from 'react-native';
import AppText from '../../components/base/AppText';
import Card from '../../components/cards/Card';
import { SPACING } from '../../constants/layout';
import { MISSING_VALUE } from '../../utils/formatNumbers';

/** A null `value` shows as a dash. */
export default function StatCard({ title, value, unit, caption }) {
  const hasUnit = value !== null && unit !== undefined;
  const spokenValue = hasUnit ? `${value} ${unit}` : (value ?? 'none');
  return (
    <Card
      accessible
      aria-label={`${title}, ${spokenValue}, ${caption}`}
      style={styles.card}
    >
      <AppText variant="overline" color="textSecondary">
        {title}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="display">{value ?? MISSING_VALUE}</AppText>
        {hasUnit && <AppText color="textSecondary">{unit}</AppText>}
      </View>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, padding: 14 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
