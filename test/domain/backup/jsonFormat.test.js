import { parseAppData } from '../../../src/domain/backup/jsonFormat';
import { formatDataError } from '../../../src/utils/formatDataError';
import { BACKUP_V1_TEXT, parseBackupV1 } from '../../fixtures/backupV1';

const backup = parseBackupV1();

/** Returns the fixture's text with `changes` applied to the last record of `collection`. */
function editLastRecord(collection, changes) {
  const json = parseBackupV1();
  Object.assign(json[collection].at(-1), changes);
  return JSON.stringify(json);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function getRefusalCause(text) {
  try {
    parseAppData(text);
    return null;
  } catch (error) {
    return formatDataError(error);
  }
}

describe('import accepts', () => {
  test.each([
    ['the version 1 fixture', BACKUP_V1_TEXT],
    ['a BOM', `\uFEFF${BACKUP_V1_TEXT}`],
    ['other whitespace', BACKUP_V1_TEXT.replace(/\n/g, '\r\n\t')],
    ['another key order', JSON.stringify(backup, reverseKeys)],
    [
      'an unknown top-level key',
      JSON.stringify({ ...backup, exportedBy: 'script' }),
    ],
    ['an unknown record key', editLastRecord('sets', { cycleCount: 7 })],
    [
      'an absent nullable field',
      editLastRecord('chargeEvents', { note: undefined }),
    ],
    ['an empty note', editLastRecord('chargeEvents', { note: '' })],
    [
      'a timestamp with an offset',
      editLastRecord('chargeEvents', {
        chargedAt: '2026-09-14T12:00:00+02:00',
      }),
    ],
    ['unnormalized text', BACKUP_V1_TEXT.replace('Küche', ' Ku\u0308che')],
  ])('%s', (_, text) => {
    expect(parseAppData(text)).toEqual(backup);
  });

  test.each(['1', '__proto__', ' '])('the id "%s"', id => {
    expect(
      parseAppData(BACKUP_V1_TEXT.replaceAll(backup.sets[0].id, id)).sets[0].id,
    ).toBe(id);
  });

  test('a timestamp ahead of the clock', () => {
    const chargedAt = '2999-01-01T00:00:00.000Z';

    expect(
      parseAppData(editLastRecord('chargeEvents', { chargedAt }))
        .chargeEvents[1].chargedAt,
    ).toBe(chargedAt);
  });
});

describe('import refuses', () => {
  test.each([
    [
      'sets',
      { id: backup.sets[0].id },
      'Set 3 has the same id as an earlier one.',
    ],
    [
      'chargeEvents',
      { id: backup.chargeEvents[0].id },
      'Charge 2 has the same id as an earlier one.',
    ],
    [
      'readings',
      { id: backup.readings[0].id },
      'Reading 4 has the same id as an earlier one.',
    ],
    [
      'stateLogs',
      { id: backup.stateLogs[0].id },
      'History entry 5 has the same id as an earlier one.',
    ],
    [
      'chargeEvents',
      { setId: 'unknown' },
      'Charge 2 belongs to a set that is not in the file.',
    ],
    [
      'readings',
      { setId: 'unknown' },
      'Reading 4 belongs to a set that is not in the file.',
    ],
    [
      'stateLogs',
      { setId: 'unknown' },
      'History entry 5 belongs to a set that is not in the file.',
    ],
    [
      'readings',
      { chargeEventId: 'unknown' },
      'Reading 4 belongs to a charge that is not in the file.',
    ],
    [
      'readings',
      { setId: backup.sets[1].id },
      'Reading 4 belongs to a different set than its charge.',
    ],
    [
      'readings',
      { cellIndex: 5 },
      'Reading 4 is for a cell that its set does not have.',
    ],
    [
      'readings',
      { cellIndex: 1 },
      'Reading 4 repeats a cell within one charge.',
    ],
    [
      'readings',
      { mah: 7000 },
      'Reading 4 has an invalid “mah”: 7000. It needs a whole number from 1 to 6000.',
    ],
    [
      'readings',
      { mah: 1900.5 },
      'Reading 4 has an invalid “mah”: 1900.5. It needs a whole number from 1 to 6000.',
    ],
    [
      'readings',
      { mah: '1900' },
      'Reading 4 has an invalid “mah”: “1900”. It needs a whole number from 1 to 6000.',
    ],
    ['readings', { id: '' }, 'Reading 4 has an invalid “id”: “”.'],
    [
      'sets',
      { retired: false },
      'Two sets that are not retired have the label “a1”.',
    ],
    ['sets', { label: undefined }, 'Set 3 has no “label”.'],
    [
      'sets',
      { label: ['A1'] },
      'Set 3 has an invalid “label”. It needs text of up to 20 characters.',
    ],
    [
      'sets',
      { color: 'mauve' },
      'Set 3 has an invalid “color”: “mauve”. It needs one of red, orange, yellow, green, teal, blue, purple, pink, white, black.',
    ],
    [
      'sets',
      { size: 'C' },
      'Set 3 has an invalid “size”: “C”. It needs one of AA, AAA.',
    ],
    [
      'chargeEvents',
      { chargedAt: '2026-02-30T10:00:00Z' },
      'Charge 2 has an invalid “chargedAt”: “2026-02-30T10:00:00Z”. It needs a real date and time with a time zone.',
    ],
    [
      'stateLogs',
      { at: '2026-02-20T10:00:00' },
      'History entry 5 has an invalid “at”: “2026-02-20T10:00:00”. It needs a real date and time with a time zone.',
    ],
  ])('a record of %s with %j', (collection, changes, expectedCause) => {
    expect(getRefusalCause(editLastRecord(collection, changes))).toBe(
      expectedCause,
    );
  });

  test.each([
    [
      { preferences: { schemaVersion: 2 } },
      'It was saved by a newer version of Rotacell. Update the app first.',
    ],
    [
      { preferences: { defaultSizeFilter: 'All', schemaVersion: 0 } },
      'The preferences section has an invalid “schemaVersion”: 0.',
    ],
    [{ readings: undefined }, 'The file has no “readings” section.'],
    [{ readings: [null] }, 'Reading 1 is not a record.'],
  ])('a file with %p', (sections, expectedCause) => {
    expect(getRefusalCause(JSON.stringify({ ...backup, ...sections }))).toBe(
      expectedCause,
    );
  });

  test.each([
    ['', 'The file is not JSON, or is incomplete.'],
    ['{"sets":[', 'The file is not JSON, or is incomplete.'],
    ['null', 'The file is not a Rotacell backup.'],
  ])('the text "%s"', (text, expectedCause) => {
    expect(getRefusalCause(text)).toBe(expectedCause);
  });
});
