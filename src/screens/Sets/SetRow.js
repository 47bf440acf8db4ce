import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../components/base/Icon';
import Card from '../../components/cards/Card';
import Touchable from '../../components/controls/Touchable';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import SetSummary from '../../components/sets/SetSummary';
import StateBadge, { getStateLabel } from '../../components/sets/StateBadge';
import { CHIP_SIZES, ROW_LAYOUT, SPACING } from '../../constants/layout';
import { formatCount, formatSetSize } from '../../utils/formatNumbers';

function SetRow({ batterySet }) {
  const navigation = useNavigation();
  const subtitle = `${formatSetSize(batterySet)} · ${formatCount(batterySet.cycleCount, 'cycle')}`;

  return (
    <Touchable
      label={`${batterySet.label}, ${subtitle}, ${getStateLabel(batterySet)}`}
      onPress={() => navigation.navigate('SetDetail', { setId: batterySet.id })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <AdaptiveRow
          accessory={<StateBadge batterySet={batterySet} />}
          indent={CHIP_SIZES.row + SPACING.md}
          style={styles.content}
        >
          <SetSummary batterySet={batterySet} subtitle={subtitle} />
        </AdaptiveRow>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

export default memo(SetRow);

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  card: { ...ROW_LAYOUT, gap: SPACING.sm, paddingVertical: 11 },
  content: { flex: 1 },
});
