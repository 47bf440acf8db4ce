import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import HeaderPanel from '../../components/layout/HeaderPanel';
import { HEADER_OVERLAP, SPACING } from '../../constants/layout';
import { getRecommendedSets } from '../../domain/queries/rotation';
import { useIsCompact } from '../../hooks/useLayout';
import { hasLongText } from '../../utils/textLength';
import UseNextCard from './UseNextCard';

function RecommendationPanel({ rotation }) {
  const isCompact = useIsCompact();
  const recommendedSets = getRecommendedSets(rotation);
  if (recommendedSets.length === 0) {
    return <View style={styles.spacer} />;
  }

  const isSideBySide =
    !isCompact &&
    recommendedSets.length > 1 &&
    !recommendedSets.some(hasLongText);

  return (
    <HeaderPanel>
      <View style={[styles.cards, isSideBySide && styles.cardRow]}>
        {recommendedSets.map(batterySet => (
          <UseNextCard
            key={batterySet.size}
            batterySet={batterySet}
            isHalfWidth={isSideBySide}
          />
        ))}
      </View>
    </HeaderPanel>
  );
}

export default memo(RecommendationPanel);

const styles = StyleSheet.create({
  spacer: { height: HEADER_OVERLAP },
  cards: { gap: SPACING.md },
  cardRow: { flexDirection: 'row' },
});
