import fc from 'fast-check';
import { serializeAppData } from '../../src/domain/backup/jsonFormat';
import { encodeBase64 } from '../../src/utils/base64';
import { readBackupFile } from '../../src/utils/readBackupFile';
import { buildActionCaseData } from '../support/actionCases';
import { buildSetFields } from '../support/builders';
import { createLoadedStore } from '../support/createLoadedStore';

const ACTION_NAMES = [
  'createSet',
  'updateSet',
  'deleteSet',
  'retireSet',
  'restoreSet',
  'markSetInUse',
  'enqueueSet',
  'returnUnusedSet',
  'swapSets',
  'recordCharge',
  'addChargeEvent',
  'updateChargeEvent',
  'deleteChargeEvent',
  'updateReading',
  'deleteReading',
  'updatePreferences',
  'undoLastAction',
];

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', ' ', '"', '\n', 'u\u0308', '居', '🔋', '\uD83D'),
  maxLength: 8,
});
const mahArbitrary = fc.integer({ min: 1, max: 6001 });
const timestampArbitrary = fc
  .date({
    min: new Date('2020-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...ACTION_NAMES),
  currentTime: timestampArbitrary,
  isStorageFull: fc.constantFrom(false, false, false, true),
  recordIndex: fc.nat(20),
  fields: fc.record({
    label: fc.oneof(fc.constantFrom('A1', 'a1 ', 'Retired'), textArbitrary),
    cellCount: fc.constantFrom(1, 4, 16),
    locationNote: textArbitrary,
    note: textArbitrary,
    chargedAt: timestampArbitrary,
    mahByCell: fc.array(fc.option(mahArbitrary), { maxLength: 5 }),
    mah: mahArbitrary,
    defaultSizeFilter: fc.constantFrom('All', 'AA'),
  }),
});

function buildInput({ actionName, recordIndex, fields }, appData) {
  const selectId = (records, offset = 0) =>
    records[(recordIndex + offset) % records.length]?.id;
  const setId = selectId(appData.sets);
  if (actionName === 'createSet' || actionName === 'updateSet') {
    return buildSetFields({
      setId,
      label: fields.label,
      cellCount: fields.cellCount,
    });
  }
  return {
    ...fields,
    setId,
    incomingSetId: setId,
    outgoingSetId: selectId(appData.sets, 1),
    chargeEventId: selectId(appData.chargeEvents),
    readingId: selectId(appData.readings),
  };
}

/** Runs `steps`, of which any may be refused, and calls `onStep` after each. */
async function runSteps(steps, onStep) {
  let currentTime;
  const { store, storage, actions } = await createLoadedStore(
    buildActionCaseData(),
    () => currentTime,
  );
  for (const step of steps) {
    currentTime = step.currentTime;
    storage.isFull = step.isStorageFull;
    await Promise.allSettled([
      actions[step.actionName](buildInput(step, store.getState().appData)),
    ]);
    await onStep(store.getState().appData, storage);
  }
}

const LABEL_REUSE_STEPS = ['retireSet', 'createSet', 'restoreSet'].map(
  actionName => ({
    actionName,
    currentTime: '2027-01-08T00:00:00.000Z',
    isStorageFull: false,
    recordIndex: 0,
    fields: { label: 'A1', cellCount: 4 },
  }),
);

function checkAfterEveryStep(onStep) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    steps => runSteps(steps, onStep),
  );
  return fc.assert(property, {
    seed: 20270108,
    numRuns: 150,
    examples: [[LABEL_REUSE_STEPS]],
  });
}

test('the store always equals the last acknowledged save', () =>
  checkAfterEveryStep((appData, storage) => {
    expect(appData).toEqual(storage.getSavedData());
  }));

test('the data always survives an export followed by an import', () =>
  checkAfterEveryStep(async appData => {
    const base64 = encodeBase64(serializeAppData(appData));

    expect(
      await readBackupFile({ byteCount: null, readBase64: async () => base64 }),
    ).toEqual(appData);
  }));
