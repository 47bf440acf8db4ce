import AppText from '../../components/base/AppText';
import Card from '../../components/cards/Card';
import Button from '../../components/controls/Button';
import SetSummary from '../../components/sets/SetSummary';
import { SPACING } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { formatSetSize } from '../../utils/formatNumbers';

/** `incomingSet` is undefined when no ready set can replace `outgoingSet`. */
export default function SwapCard({ outgoingSet, incomingSet, onSwap }) {
  const styles = useStyles();

  if (!incomingSet) {
    return (
      <Card style={styles.card}>
        <AppText
          color="textSecondary"
          isCentered
        >{`No ${formatSetSize(outgoingSet)} set is ready to swap in.`}</AppText>
      </Card>
    );
  }

  const destination = outgoingSet.locationNote
    ? `in ${outgoingSet.locationNote}`
    : 'into use';
  return (
    <Card style={styles.card}>
      <SetSummary
        batterySet={incomingSet}
        title={`${incomingSet.label} is next`}
        subtitle={`${formatSetSize(incomingSet)} · has rested longest`}
      />
      <Button
        label={`Swap for ${incomingSet.label}`}
        icon="swap-horizontal"
        onPress={onSwap}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
      >{`${incomingSet.label} goes ${destination}, ${outgoingSet.label} joins the queue.`}</AppText>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    backgroundColor: colors.background,
  },
}));
