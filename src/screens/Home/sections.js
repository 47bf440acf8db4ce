import { hasLongText } from '../../utils/textLength';

/** Home's sections in display order. `state` is a key of getRotation's result. */
export const SECTIONS = [
  {
    state: 'ready',
    title: 'Ready',
    countLabel: 'ready',
    icon: 'check-circle-outline',
    emptyMessage: 'Nothing is ready',
  },
  {
    state: 'inUse',
    title: 'In use',
    countLabel: 'in use',
    icon: 'map-marker-outline',
    emptyMessage: 'Nothing in use',
  },
  {
    state: 'queued',
    title: 'Charge queue',
    countLabel: 'queued',
    icon: 'power-plug-outline',
    emptyMessage: 'Nothing in queue',
  },
];

function buildReadyRows(sets, isCompact) {
  const fitsGrid = !isCompact && sets.length > 1 && !sets.some(hasLongText);
  const columnCount = fitsGrid ? 2 : 1;
  return Array.from(
    { length: Math.ceil(sets.length / columnCount) },
    (_, rowIndex) => ({
      key: `ready:${rowIndex}`,
      type: 'ready',
      sets: sets.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      columnCount,
    }),
  );
}

function buildRows({ state, emptyMessage }, sets, isCompact) {
  if (sets.length === 0) {
    return [{ key: `empty:${state}`, type: 'empty', emptyMessage }];
  }
  if (state === 'ready') {
    return buildReadyRows(sets, isCompact);
  }
  return sets.map(batterySet => ({
    key: `set:${batterySet.id}`,
    type: state,
    batterySet,
  }));
}

/** Flattens the sections into the titles and rows of one virtualized list. */
export function buildListItems(rotation, isCompact) {
  return SECTIONS.flatMap(section => {
    const sets = rotation[section.state];
    const rows = buildRows(section, sets, isCompact);
    return [
      {
        key: `title:${section.state}`,
        type: 'title',
        section,
        count: sets.length,
      },
      ...rows.map((row, index) => ({
        ...row,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}
