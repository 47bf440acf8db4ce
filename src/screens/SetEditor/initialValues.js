import { getNextFreeLabel } from '../../domain/labels';
import { getLeastUsedColor } from '../../domain/queries/setSuggestions';
import { getRecord } from '../../domain/records';

function convertToFormValues({
  label,
  size,
  cellCount,
  brand,
  ratedMah,
  color,
}) {
  return { label, size, cellCount, brand, ratedMah: String(ratedMah), color };
}

export function getInitialValues(sets, { setId, sourceSetId }) {
  if (setId) {
    return convertToFormValues(getRecord(sets, setId));
  }
  const color = getLeastUsedColor(sets);
  if (sourceSetId) {
    const sourceSet = getRecord(sets, sourceSetId);
    return convertToFormValues({
      ...sourceSet,
      label: getNextFreeLabel(sets, sourceSet.label),
      color,
    });
  }
  return {
    label: '',
    size: 'AA',
    cellCount: 4,
    brand: '',
    ratedMah: '',
    color,
  };
}
