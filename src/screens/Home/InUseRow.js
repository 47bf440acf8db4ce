import Pill from '../../components/controls/Pill';
import { useOverlay } from '../../hooks/useOverlay';
import { useSetActions } from '../../hooks/useSetActions';
import { useToday } from '../../hooks/useToday';
import { formatAge, formatAgePhrase } from '../../utils/formatDuration';
import { showActionErrorToast } from '../../utils/toast';
import ActionRow from './ActionRow';
import InUseSheet from './InUseSheet';

export default function InUseRow({ batterySet }) {
  const today = useToday();
  const { openOverlay } = useOverlay();
  const { enqueueSet } = useSetActions();
  const { label, locationNote, stateChangedAt } = batterySet;
  const location = locationNote ?? 'No location';

  return (
    <ActionRow
      batterySet={batterySet}
      subtitle={`${location} · ${formatAge(stateChangedAt, today)}`}
      accessibleName={`${label}, ${location}, in use ${formatAgePhrase(stateChangedAt, today)}`}
      onPress={() => openOverlay(<InUseSheet batterySet={batterySet} />)}
      actions={
        <Pill
          label="To charge queue"
          accessibleName={`To charge queue, ${label}`}
          onPress={() => enqueueSet(batterySet).catch(showActionErrorToast)}
        />
      }
    />
  );
}
