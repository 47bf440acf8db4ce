import fc from 'fast-check';
import { serializeCsv } from '../../../src/domain/backup/csvFormat';
import {
  parseAppData,
  serializeAppData,
} from '../../../src/domain/backup/jsonFormat';
import { getNextFreeLabel } from '../../../src/domain/labels';
import {
  computeSetStats,
  getChargePosition,
  listCellDifferences,
  listCellReadings,
  listCharges,
} from '../../../src/domain/queries/charges';
import {
  countRecords,
  countSetRecords,
} from '../../../src/domain/queries/counts';
import {
  listRecentLocations,
  listUsagePeriods,
} from '../../../src/domain/queries/locations';
import {
  findSwapCandidate,
  getRecommendedSets,
  getRotation,
} from '../../../src/domain/queries/rotation';
import {
  filterSets,
  listSetsByLabel,
} from '../../../src/domain/queries/setList';
import {
  getLeastUsedColor,
  listBrandSuggestions,
} from '../../../src/domain/queries/setSuggestions';
import { encodeBase64 } from '../../../src/utils/base64';
import { formatDataError } from '../../../src/utils/formatDataError';
import { BACKUP_V1_TEXT, parseBackupV1 } from '../../fixtures/backupV1';
import { buildChargeEvent } from '../../support/builders';

const SAMPLE_OPTIONS = { seed: 20270108, numRuns: 1000 };
const PRIMITIVE_VALUES = [...BACKUP_V1_TEXT.matchAll(/(?<=": )(".*"|\w+)/g)];
const DEEPLY_NESTED_JSON = `${'['.repeat(20000)}${']'.repeat(20000)}`;

function runEveryQuery(appData) {
  const rotation = getRotation(appData);
  getRecommendedSets(rotation);
  countRecords(appData);
  getLeastUsedColor(appData.sets);
  filterSets(listSetsByLabel(appData), {
    sizeFilter: 'All',
    includesRetired: true,
    query: 'a',
  });
  encodeBase64(serializeCsv(appData));
  parseAppData(serializeAppData(appData));
  for (const batterySet of appData.sets) {
    const { id, label, size, cellCount } = batterySet;
    const charges = listCharges(appData, id);
    listCellDifferences(
      computeSetStats(batterySet, charges).measuredCharge,
      cellCount,
    );
    listCellReadings(charges, cellCount);
    getChargePosition(charges, buildChargeEvent(), cellCount);
    countSetRecords(appData, id);
    listRecentLocations(appData, id);
    listUsagePeriods(appData, id);
    findSwapCandidate(rotation, batterySet);
    listBrandSuggestions(appData.sets, size);
    getNextFreeLabel(appData.sets, label);
  }
}

/** Returns 'accepted' or 'refused'. Any other failure, of the import or of a query, throws. */
function getImportOutcome(text) {
  let appData;
  try {
    appData = parseAppData(text);
  } catch (error) {
    if (
      error.name !== 'InvalidDataError' ||
      /undefined|NaN/.test(formatDataError(error))
    ) {
      throw error;
    }
    return 'refused';
  }
  runEveryQuery(appData);
  return 'accepted';
}

function collectOutcomes(textArbitrary) {
  return new Set(
    fc.sample(textArbitrary, SAMPLE_OPTIONS).map(getImportOutcome),
  );
}

function replaceValue(match, json) {
  return (
    BACKUP_V1_TEXT.slice(0, match.index) +
    json +
    BACKUP_V1_TEXT.slice(match.index + match[0].length)
  );
}

test('a truncated backup is refused', () => {
  const texts = fc
    .nat(BACKUP_V1_TEXT.lastIndexOf('}'))
    .map(length => BACKUP_V1_TEXT.slice(0, length));

  expect(collectOutcomes(texts)).toEqual(new Set(['refused']));
});

test('a backup with one value replaced is either refused or fully usable', () => {
  const replacements = fc.oneof(
    fc.json(),
    fc.constantFrom(
      'null',
      '1',
      '1e999',
      '-0',
      '"\\ud800"',
      '"queued"',
      '"constructor"',
      '{"toString":1}',
    ),
  );
  const texts = fc
    .tuple(fc.constantFrom(...PRIMITIVE_VALUES), replacements)
    .map(([match, json]) => replaceValue(match, json));

  expect(collectOutcomes(texts)).toEqual(new Set(['accepted', 'refused']));
});

test('a backup with reordered records is fully usable', () => {
  const { preferences, ...collections } = parseBackupV1();
  const shuffledCollections = Object.entries(collections).map(
    ([name, records]) => [
      name,
      fc.shuffledSubarray(records, { minLength: records.length }),
    ],
  );
  const texts = fc
    .record(Object.fromEntries(shuffledCollections))
    .map(json => JSON.stringify({ preferences, ...json }));

  expect(collectOutcomes(texts)).toEqual(new Set(['accepted']));
});

test('a deeply nested value is refused in every field', () => {
  const outcomes = PRIMITIVE_VALUES.map(match =>
    getImportOutcome(replaceValue(match, DEEPLY_NESTED_JSON)),
  );

  expect(new Set(outcomes)).toEqual(new Set(['refused']));
});

test('__proto__ keys are dropped', () => {
  const appData = parseAppData(
    BACKUP_V1_TEXT.replaceAll('{', '{"__proto__":{"isPolluted":true},'),
  );

  expect([
    appData.isPolluted,
    appData.sets[0].isPolluted,
    {}.isPolluted,
  ]).toEqual([undefined, undefined, undefined]);
});
