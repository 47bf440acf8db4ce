import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Pill from '../../components/controls/Pill';
import UseSheet from '../../components/sets/UseSheet';
import { SPACING } from '../../constants/layout';
import { useActionRegion } from '../../hooks/useActionRegion';
import { useIsCompact } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { useSetActions } from '../../hooks/useSetActions';
import { useRestoreSet } from './useRestoreSet';

export default function StateActions({ batterySet }) {
  const trackAction = useActionRegion();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { openOverlay } = useOverlay();
  const { enqueueSet, returnUnusedSet, recordCharge } = useSetActions();
  const restoreSet = useRestoreSet(batterySet);

  const actionsByState = {
    ready: [
      {
        label: 'Use',
        onPress: () => openOverlay(<UseSheet batterySet={batterySet} />),
      },
      { label: 'Top up', onPress: () => trackAction(enqueueSet(batterySet)) },
    ],
    inUse: [
      {
        label: 'To charge queue',
        onPress: () => trackAction(enqueueSet(batterySet)),
      },
      {
        label: 'Put back unused',
        onPress: () => trackAction(returnUnusedSet(batterySet)),
      },
    ],
    queued: [
      {
        label: 'Record charge',
        onPress: () =>
          navigation.navigate('RecordCharge', { setId: batterySet.id }),
      },
      {
        label: 'Mark charged',
        onPress: () => trackAction(recordCharge(batterySet)),
      },
    ],
  };
  const actions = batterySet.retired
    ? [{ label: 'Restore', onPress: () => trackAction(restoreSet()) }]
    : actionsByState[batterySet.state];

  return (
    <View style={[styles.actions, !isCompact && styles.actionRow]}>
      {actions.map(({ label, onPress }, index) => (
        <Pill
          key={label}
          label={label}
          variant={index === 0 ? 'accent' : 'header'}
          isTall
          onPress={onPress}
          style={!isCompact && styles.rowAction}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: SPACING.sm, rowGap: SPACING.xs },
  actionRow: { flexDirection: 'row' },
  rowAction: { flex: 1 },
});
