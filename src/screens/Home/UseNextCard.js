import { StyleSheet, View } from 'react-native';
import AppText from '../../components/base/AppText';
import Icon from '../../components/base/Icon';
import HeroCard from '../../components/cards/HeroCard';
import Touchable from '../../components/controls/Touchable';
import SetSummary from '../../components/sets/SetSummary';
import UseSheet from '../../components/sets/UseSheet';
import { CHIP_SIZES } from '../../constants/layout';
import { useOverlay } from '../../hooks/useOverlay';
import { formatCount } from '../../utils/formatNumbers';

/** Returns the largest text variant in which `label` is likely to fit on one line. */
function getLabelVariant(label, isHalfWidth) {
  if (label.length <= (isHalfWidth ? 3 : 10)) {
    return 'display';
  }
  return isHalfWidth && label.length > 5 ? 'heading' : 'title';
}

export default function UseNextCard({ batterySet, isHalfWidth }) {
  const { openOverlay } = useOverlay();
  const { size, label, cycleCount } = batterySet;
  const cycles = formatCount(cycleCount, 'cycle');

  return (
    <Touchable
      label={`Use next ${size}, ${label}, ${cycles}`}
      onPress={() =>
        openOverlay(<UseSheet batterySet={batterySet} hasDetailsLink />)
      }
      style={isHalfWidth && styles.halfWidth}
    >
      <HeroCard>
        <View style={styles.titleRow}>
          <AppText
            variant="overline"
            color="accent"
          >{`Use next · ${size}`}</AppText>
          <Icon name="arrow-right" size={18} color="accent" />
        </View>
        <SetSummary
          batterySet={batterySet}
          chipSize={CHIP_SIZES.card}
          titleVariant={getLabelVariant(label, isHalfWidth)}
          subtitle={cycles}
          isOnHeader
        />
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
