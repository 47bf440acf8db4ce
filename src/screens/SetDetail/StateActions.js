import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Pill from '../../components/controls/Pill';
import UseSheet from '../../components/sets/UseSheet';
import { SPACING } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { useSetActions } from '../../hooks/useSetActions';
import { showActionErrorToast } from '../../utils/toast';
import { useRestoreSet } from './useRestoreSet';

export default function StateActions({ batterySet }) {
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
      {
        label: 'Top up',
        onPress: () => enqueueSet(batterySet).catch(showActionErrorToast),
      },
    ],
    inUse: [
      {
        label: 'To charge queue',
        onPress: () => enqueueSet(batterySet).catch(showActionErrorToast),
      },
      {
        label: 'Put back unused',
        onPress: () => returnUnusedSet(batterySet).catch(showActionErrorToast),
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
        onPress: () => recordCharge(batterySet).catch(showActionErrorToast),
      },
    ],
  };
  const actions = batterySet.retired
    ? [
        {
          label: 'Restore',
          onPress: () => restoreSet().catch(showActionErrorToast),
        },
      ]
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
