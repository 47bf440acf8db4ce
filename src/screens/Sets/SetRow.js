import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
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
import { hasLongText } from '../../utils/textLength';

/** During a search, a second line shows the other fields that the query is matched against. */
function formatSubtitle(batterySet, isSearchResult) {
  const summary = `${formatSetSize(batterySet)} · ${formatCount(batterySet.cycleCount, 'cycle')}`;
  const searchedFields = [batterySet.brand, batterySet.locationNote]
    .filter(Boolean)
    .join(' · ');
  return isSearchResult && searchedFields
    ? `${summary}\n${searchedFields}`
    : summary;
}

function SetRow({ batterySet, isSearchResult }) {
  const navigation = useNavigation();
  const subtitle = formatSubtitle(batterySet, isSearchResult);

  return (
    <Touchable
      label={`${batterySet.label}, ${subtitle}, ${getStateLabel(batterySet)}`}
      onPress={() => navigation.navigate('SetDetail', { setId: batterySet.id })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <AdaptiveRow
          accessory={<StateBadge batterySet={batterySet} />}
          isContentWide={hasLongText(batterySet)}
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

export default memo(SetRow, isDeepEqual);

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  card: { ...ROW_LAYOUT, gap: SPACING.sm, paddingVertical: 11 },
  content: { flex: 1 },
});
