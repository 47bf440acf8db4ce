import { serializeAppData } from '../src/domain/backup/jsonFormat';
import { generateAppData } from './sampleData/generateAppData';
import {
  DEMO_SETS,
  EDGE_CASE_SETS,
  EXTREME_SETS,
  listBulkSets,
} from './sampleData/specifications';
import { browserFileTransfer } from './standIns/browserFileTransfer';
import { createVolatileStorage } from './standIns/previewStorage';

function createSampleStorage(specifications) {
  return createVolatileStorage(
    serializeAppData(generateAppData(specifications)),
  );
}

function throwSimulatedError() {
  throw new Error('Simulated failure');
}

const rejectCall = async () => throwSimulatedError();
const createPendingPromise = () => new Promise(() => {});

/**
 * Each entry returns the services that it replaces. All replace storage, so the
 * kept data is untouched.
 */
const SCENARIOS = {
  demo: () => ({ storage: createSampleStorage(DEMO_SETS) }),
  usual: () => ({
    storage: createSampleStorage(listBulkSets('usual')),
  }),
  large: () => ({
    storage: createSampleStorage(listBulkSets('large')),
  }),
  extreme: () => ({ storage: createSampleStorage(EXTREME_SETS) }),
  'edge-cases': () => ({ storage: createSampleStorage(EDGE_CASE_SETS) }),
  'none-ready': () => ({
    storage: createSampleStorage(
      DEMO_SETS.filter(({ state }) => state !== undefined),
    ),
  }),
  'all-retired': () => ({
    storage: createSampleStorage([{ label: 'A1', retired: true }]),
  }),
  'storage-full': () => ({
    storage: { ...createSampleStorage(DEMO_SETS), save: rejectCall },
    fileTransfer: {
      ...browserFileTransfer,
      shareFile: rejectCall,
      saveFile: rejectCall,
    },
  }),
  'slow-import': () => ({
    storage: createSampleStorage(DEMO_SETS),
    fileTransfer: {
      ...browserFileTransfer,
      pickFile: async () => ({
        byteCount: null,
        readBase64: createPendingPromise,
      }),
    },
  }),
  loading: () => ({ storage: { load: createPendingPromise } }),
  'load-error': () => ({ storage: createVolatileStorage('{"sets":[{"id":') }),
  'newer-version': () => ({
    storage: createVolatileStorage('{"preferences":{"schemaVersion":99}}'),
  }),
  'previous-file': () => ({
    storage: {
      ...createVolatileStorage(),
      load: async () => ({
        appData: generateAppData(DEMO_SETS),
        isPrimaryCorrupt: true,
      }),
    },
  }),
  'render-error': () => ({
    storage: createSampleStorage(DEMO_SETS),
    getCurrentTime: throwSimulatedError,
  }),
};

export function createScenarioServices(scenarioName) {
  if (!Object.hasOwn(SCENARIOS, scenarioName)) {
    throw new Error(
      `Unknown scenario: scenarioName=${scenarioName}, expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return SCENARIOS[scenarioName]();
}
