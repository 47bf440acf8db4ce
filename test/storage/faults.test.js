// Runs a fixed sequence of operations once per fault, or pair of faults, at every file call.
import { createFileStorage } from '../../src/storage/createFileStorage';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFaultInjector, FAULTS } from '../fakes/faultInjector';
import {
  buildAppDataWithSets,
  buildSetFields,
  createIdGenerator,
  CURRENT_TIME,
} from '../support/builders';

// Data is identified by its concatenated labels.
const NO_DATA = '';
const LOAD_FAILED = 'load failed';

function buildSaveOperation(label) {
  return {
    run: actions => actions.createSet(buildSetFields({ label })),
    getResult: labels => labels + label,
  };
}

const OPERATIONS = [
  buildSaveOperation('A'),
  buildSaveOperation('B'),
  {
    run: actions =>
      actions.replaceAppData(buildAppDataWithSets({ label: 'C' })),
    getResult: () => 'C',
  },
  buildSaveOperation('D'),
  { run: actions => actions.eraseAppData(), getResult: () => NO_DATA },
  buildSaveOperation('E'),
];

async function startProcess(fileSystem, generateId) {
  const store = createAppStore({
    storage: createFileStorage(fileSystem),
    getCurrentTime: () => CURRENT_TIME,
    generateId,
  });
  const { actions } = store.getState();
  await actions.loadAppData();
  const labels = store
    .getState()
    .appData?.sets.map(({ label }) => label)
    .join('');
  return { actions, labels: labels ?? LOAD_FAILED };
}

/** Returns the number of file calls and, if a load gave unacceptable data, a description of it. */
async function runOperations(platform, faultsByCallIndex) {
  const fileSystem = createFakeFileSystem(platform);
  const injector = createFaultInjector(fileSystem, faultsByCallIndex);
  const generateId = createIdGenerator();
  // The acknowledged data, followed by the interrupted changes.
  let acceptedLabels = [NO_DATA];
  let storedLabels = NO_DATA;
  let app = { labels: LOAD_FAILED };

  for (const operation of OPERATIONS) {
    if (injector.isProcessDead || app.labels === LOAD_FAILED) {
      injector.isProcessDead = false;
      app = await startProcess(injector.fileSystem, generateId);
      // Data that a load has shown to the user counts as acknowledged.
      acceptedLabels =
        app.labels === LOAD_FAILED ? acceptedLabels : [app.labels];
    }
    if (app.labels !== LOAD_FAILED) {
      const resultLabels = operation.getResult(app.labels);
      try {
        await operation.run(app.actions);
        app.labels = resultLabels;
        acceptedLabels = [resultLabels];
      } catch {
        acceptedLabels.push(resultLabels);
      }
    }

    const { labels } = await startProcess(
      createFakeFileSystem(platform, fileSystem.entries),
    );
    // A partial copy into an empty directory opens Recovery; no stored data is lost.
    const isFirstFileCorrupt =
      platform === 'android' &&
      labels === LOAD_FAILED &&
      storedLabels === NO_DATA;
    if (!acceptedLabels.includes(labels) && !isFirstFileCorrupt) {
      return { violation: { faultsByCallIndex, labels, acceptedLabels } };
    }
    storedLabels = isFirstFileCorrupt ? NO_DATA : labels;
  }
  return { callCount: injector.callCount };
}

/**
 * Tries every placement of `faultCount` more faults from `firstCallIndex` on.
 * Returns the first violation.
 */
async function findViolation(
  platform,
  faultCount,
  faultsByCallIndex = {},
  firstCallIndex = 0,
) {
  const { violation, callCount } = await runOperations(
    platform,
    faultsByCallIndex,
  );
  if (violation || faultCount === 0) {
    return violation;
  }
  for (let callIndex = firstCallIndex; callIndex < callCount; callIndex += 1) {
    for (const fault of FAULTS) {
      const result = await findViolation(
        platform,
        faultCount - 1,
        { ...faultsByCallIndex, [callIndex]: fault },
        callIndex + 1,
      );
      if (result) {
        return result;
      }
    }
  }
  return undefined;
}

test.each([
  ['ios', 1],
  ['ios', 2],
  ['android', 1],
  ['android', 2],
])(
  'on %s, a load after %i injected faults gives the acknowledged data or the interrupted change',
  async (platform, faultCount) => {
    expect(await findViolation(platform, faultCount)).toBeUndefined();
  },
);
