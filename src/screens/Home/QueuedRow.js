import { useNavigation } from '@react-navigation/native';
import IconButton from '../../components/controls/IconButton';
import Pill from '../../components/controls/Pill';
import { useSetActions } from '../../hooks/useSetActions';
import { useToday } from '../../hooks/useToday';
import { countElapsedDays, formatDuration } from '../../utils/formatDuration';
import { showActionErrorToast } from '../../utils/toast';
import ActionRow from './ActionRow';

export default function QueuedRow({ batterySet }) {
  const navigation = useNavigation();
  const { recordCharge } = useSetActions();
  const { id: setId, label, stateChangedAt } = batterySet;
  const dayCount = countElapsedDays(stateChangedAt, useToday());
  const subtitle =
    dayCount === 0 ? 'Since today' : `Waiting ${formatDuration(dayCount)}`;

  return (
    <ActionRow
      batterySet={batterySet}
      subtitle={subtitle}
      accessibleName={`${label}, queued, ${subtitle}`}
      onPress={() => navigation.navigate('SetDetail', { setId })}
      actions={
        <>
          <Pill
            label="Record charge"
            accessibleName={`Record charge, ${label}`}
            onPress={() => navigation.navigate('RecordCharge', { setId })}
          />
          <IconButton
            icon="check"
            variant="primary"
            isSmall
            label={`Mark ${label} charged`}
            onPress={() => recordCharge(batterySet).catch(showActionErrorToast)}
          />
        </>
      }
    />
  );
}
