import Badge from '../base/Badge';

const BADGES = {
  ready: { label: 'Ready', icon: 'check' },
  inUse: {
    label: 'In use',
    icon: 'map-marker',
    color: 'inUseText',
    backgroundColor: 'inUseTint',
  },
  queued: {
    label: 'Queued',
    icon: 'power-plug',
    color: 'queuedText',
    backgroundColor: 'queuedTint',
  },
  retired: {
    label: 'Retired',
    icon: 'archive-outline',
    color: 'queuedText',
    backgroundColor: 'queuedTint',
  },
};

function getBadgeProps(batterySet) {
  return BADGES[batterySet.retired ? 'retired' : batterySet.state];
}

export function getStateLabel(batterySet) {
  return getBadgeProps(batterySet).label;
}

export default function StateBadge({ batterySet }) {
  return <Badge {...getBadgeProps(batterySet)} />;
}
