import { randomLcg } from 'd3-random';
import { v4 as generateUuid } from 'uuid';
import { createEmptyAppData, listCellIndexes } from '../../src/domain/model';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const STATE_CYCLE = ['ready', 'inUse', 'queued'];
/** The share of one cycle that a set spends in each state. */
const STATE_SHARES = { ready: 0.4, inUse: 0.55, queued: 0.05 };

/** A set specification: BatterySet fields, then the parameters of its history. */
const DEFAULT_SPECIFICATION = {
  size: 'AA',
  cellCount: 4,
  brand: 'eneloop',
  ratedMah: 2000,
  color: 'blue',
  state: 'ready',
  retired: false,
  daysInState: 0,
  chargeCount: 0,
  historyDayCount: 700,
  /** The newest charge and every nth before it have readings; 0 gives none. */
  measurementInterval: 2,
  /** The capacity of a new cell relative to ratedMah. */
  capacityRatio: 1.02,
  locations: ['Camera flash', 'Toy train', 'Game controller', 'Bike light'],
  note: 'Refresh mode',
};

/** Returns the set's transitions, oldest first, ending in its current state. */
function generateStateLogs(
  specification,
  setId,
  { random, generateId, endTime },
) {
  const { state, daysInState, chargeCount, historyDayCount, locations } =
    specification;
  const transitionCount =
    chargeCount * STATE_CYCLE.length + STATE_CYCLE.indexOf(state);
  const cycleDuration =
    (historyDayCount / Math.max(chargeCount, 1)) * MILLISECONDS_PER_DAY;
  const stateLogs = [];
  let time = endTime - daysInState * MILLISECONDS_PER_DAY;

  for (let step = transitionCount; step > 0; step -= 1) {
    const fromState = STATE_CYCLE[(step - 1) % STATE_CYCLE.length];
    const toState = STATE_CYCLE[step % STATE_CYCLE.length];
    const location =
      locations[
        Math.floor(stateLogs.length / STATE_CYCLE.length) % locations.length
      ];
    stateLogs.push({
      id: generateId(),
      setId,
      fromState,
      toState,
      at: new Date(time).toISOString(),
      locationNote: toState === 'inUse' ? location : null,
    });
    time -= cycleDuration * STATE_SHARES[fromState] * (0.6 + 0.8 * random());
  }
  return {
    stateLogs: stateLogs.reverse(),
    createdAt: new Date(time).toISOString(),
  };
}

/** Each cell loses capacity at its own rate, with measurement noise. */
function generateReadings(
  specification,
  measuredEvents,
  { random, generateId },
) {
  const {
    cellCount,
    measuredCellCount = cellCount,
    ratedMah,
    capacityRatio,
  } = specification;
  const cellIndexes = listCellIndexes(measuredCellCount);
  const totalLosses = cellIndexes.map(() => 0.02 + 0.09 * random());

  return measuredEvents.flatMap(({ id, setId, createdAt }, eventIndex) =>
    cellIndexes.map(cellIndex => {
      const loss =
        totalLosses[cellIndex - 1] * ((eventIndex + 1) / measuredEvents.length);
      const mah = Math.round(
        ratedMah * (capacityRatio - loss + 0.012 * random()),
      );
      return {
        id: generateId(),
        chargeEventId: id,
        setId,
        cellIndex,
        mah,
        createdAt,
      };
    }),
  );
}

function generateSetRecords(specification, context) {
  const {
    label,
    size,
    cellCount,
    brand,
    ratedMah,
    color,
    state,
    retired,
    chargeCount,
    measurementInterval,
    note,
  } = specification;
  const setId = context.generateId();
  const { stateLogs, createdAt } = generateStateLogs(
    specification,
    setId,
    context,
  );
  const { at: stateChangedAt = createdAt, locationNote = null } =
    stateLogs.at(-1) ?? {};

  const chargeEvents = stateLogs
    .filter(stateLog => stateLog.toState === 'ready')
    .map(({ at }, index) => ({
      id: context.generateId(),
      setId,
      chargedAt: at,
      note: (chargeCount - 1 - index) % 6 === 0 ? note : null,
      createdAt: at,
    }));
  const measuredEvents = chargeEvents.filter(
    (_, index) =>
      measurementInterval > 0 &&
      (chargeCount - 1 - index) % measurementInterval === 0,
  );

  return {
    batterySet: {
      id: setId,
      label,
      size,
      cellCount,
      brand,
      ratedMah,
      color,
      state,
      locationNote,
      stateChangedAt,
      retired,
      createdAt,
      updatedAt: stateChangedAt,
    },
    chargeEvents,
    readings: generateReadings(specification, measuredEvents, context),
    stateLogs,
  };
}

/** Generates valid appData with one set per specification. Equal arguments give equal data. */
export function generateAppData(
  specifications,
  { seed = 1, endTime = Date.now() } = {},
) {
  const random = randomLcg(seed);
  const generateId = () =>
    generateUuid({
      random: Uint8Array.from({ length: 16 }, () => random() * 256),
    });
  const setRecords = specifications.map(specification =>
    generateSetRecords(
      { ...DEFAULT_SPECIFICATION, ...specification },
      { random, generateId, endTime },
    ),
  );
  return {
    ...createEmptyAppData(),
    sets: setRecords.map(records => records.batterySet),
    chargeEvents: setRecords.flatMap(records => records.chargeEvents),
    readings: setRecords.flatMap(records => records.readings),
    stateLogs: setRecords.flatMap(records => records.stateLogs),
  };
}
