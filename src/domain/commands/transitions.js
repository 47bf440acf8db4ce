import { isInterchangeable } from '../queries/rotation';
import { getRecord } from '../records';
import { addChargeEvent } from './chargeEvents';
import { patchSet } from './sets';

/** Moves a set from one of `fromStates` to `toState` and appends the StateLog entry. */
function applyTransition(
  appData,
  { setId, fromStates, toState, locationNote = null },
  context,
) {
  const { state: fromState, retired } = getRecord(appData.sets, setId);
  if (retired || !fromStates.includes(fromState)) {
    throw new Error(
      `Invalid transition: fromState=${fromState}, toState=${toState}, retired=${retired}`,
    );
  }
  const changes = {
    state: toState,
    locationNote,
    stateChangedAt: context.currentTime,
  };
  const { sets } = patchSet(appData, setId, changes, context);
  const stateLog = {
    id: context.generateId(),
    setId,
    fromState,
    toState,
    at: context.currentTime,
    locationNote: getRecord(sets, setId).locationNote,
  };
  return { ...appData, sets, stateLogs: [...appData.stateLogs, stateLog] };
}

export function markSetInUse(appData, { setId, locationNote }, context) {
  return applyTransition(
    appData,
    { setId, fromStates: ['ready'], toState: 'inUse', locationNote },
    context,
  );
}

export function enqueueSet(appData, { setId }, context) {
  return applyTransition(
    appData,
    { setId, fromStates: ['inUse', 'ready'], toState: 'queued' },
    context,
  );
}

export function returnUnusedSet(appData, { setId }, context) {
  return applyTransition(
    appData,
    { setId, fromStates: ['inUse'], toState: 'ready' },
    context,
  );
}

/** Takes addChargeEvent's input and also returns the queued set to ready. */
export function recordCharge(appData, input, context) {
  const transition = {
    setId: input.setId,
    fromStates: ['queued'],
    toState: 'ready',
  };
  return addChargeEvent(
    applyTransition(appData, transition, context),
    input,
    context,
  );
}

/** Queues the outgoing set and puts the incoming set in its location. */
export function swapSets(appData, { outgoingSetId, incomingSetId }, context) {
  const outgoingSet = getRecord(appData.sets, outgoingSetId);
  const incomingSet = getRecord(appData.sets, incomingSetId);
  if (
    outgoingSet.state !== 'inUse' ||
    !isInterchangeable(outgoingSet, incomingSet)
  ) {
    throw new Error(
      `Invalid swap: outgoingSetId=${outgoingSetId}, incomingSetId=${incomingSetId}`,
    );
  }
  return markSetInUse(
    enqueueSet(appData, { setId: outgoingSetId }, context),
    { setId: incomingSetId, locationNote: outgoingSet.locationNote },
    context,
  );
}
