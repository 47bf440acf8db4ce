// Each state is [file name, scenario, ...steps]. A step is [action, ...arguments after `page`].
import { readFileSync } from 'node:fs';
import {
  enterReadings,
  fillField,
  getControl,
  openSetDetail,
  openTab,
  pickBackup,
  pressControl,
} from '../support/pageActions.mjs';

const WIDE_LABEL = 'W'.repeat(20);
const BACKUP = readFileSync('test/fixtures/backup-v1.json');

const SETS = [openTab, 'Sets'];
const SETTINGS = [openTab, 'Settings'];
const ADD_SET = [pressControl, 'Add set'];
const SAVE = [pressControl, 'Save'];
const SHOW_RETIRED = [pressControl, 'Show retired', 'switch'];
const RECORD_CHARGE = [pressControl, /^Record charge/];
const SET_A2 = [openSetDetail, 'A2'];
const CELL_3 = [pressControl, /^Cell 3,/];

async function searchSets(page, query) {
  await pressControl(page, 'Search');
  await getControl(page, 'Search', 'searchbox').fill(query);
}

function pickDate(page, text) {
  return page.getByLabel('Date and time').fill(text);
}

export async function runSteps(page, steps) {
  for (const [action, ...actionArguments] of steps) {
    await action(page, ...actionArguments);
  }
}

export const STATES = [
  ['launch-loading', 'loading'],
  ['launch-previous-file', 'previous-file'],
  ['launch-recovery', 'load-error'],
  [
    'launch-recovery-erase',
    'load-error',
    [pressControl, 'Erase and start again'],
  ],
  ['launch-newer-version', 'newer-version'],
  ['launch-render-error', 'render-error'],

  ['home', 'demo'],
  ['home-no-sets', null],
  ['home-all-retired', 'all-retired'],
  ['home-none-ready', 'none-ready'],
  ['home-one-size', 'edge-cases'],
  ['home-30-sets', 'usual'],
  ['home-30-sets-queue', 'usual', [pressControl, '10 queued']],
  ['home-extreme.full', 'extreme'],
  ['home-toast', 'demo', [pressControl, 'Mark A3 charged']],
  ['home-save-failed', 'storage-full', [pressControl, 'Mark A3 charged']],

  [
    'sheet-use',
    'demo',
    [pressControl, /^Use next AA,/],
    [pressControl, 'Bike light', 'radio'],
  ],
  [
    'sheet-use-extreme',
    'extreme',
    [pressControl, /^Use next AA,/],
    [fillField, 'Where is it going?', 'W'.repeat(61)],
    [pressControl, 'Confirm'],
  ],
  [
    'sheet-use-save-failed',
    'storage-full',
    [pressControl, /^Use next AA,/],
    [pressControl, 'Confirm'],
  ],
  ['sheet-swap', 'demo', [pressControl, /^A2,/]],
  ['sheet-swap-extreme', 'extreme', [pressControl, /^W+2,/]],
  ['sheet-no-swap', 'none-ready', [pressControl, /^A2,/]],

  ['sets', 'demo', SETS],
  ['sets-no-sets', null, SETS],
  ['sets-search', 'demo', SETS, [searchSets, 'kitchen']],
  ['sets-no-match', 'demo', SETS, [searchSets, 'garage']],
  ['sets-retired', 'edge-cases', SETS, SHOW_RETIRED],
  ['sets-extreme', 'extreme', SETS],

  ['editor-new', 'demo', SETS, ADD_SET],
  ['editor-locked', 'demo', SET_A2, [pressControl, 'Edit']],
  [
    'editor-errors.full',
    'demo',
    SETS,
    ADD_SET,
    [fillField, 'Label', 'a1'],
    [fillField, 'Brand', 'W'.repeat(31)],
    [fillField, 'Rated capacity', '2,05'],
    SAVE,
  ],
  ['editor-required', null, SETS, ADD_SET, SAVE],
  [
    'editor-save-failed',
    'storage-full',
    SET_A2,
    [pressControl, 'Duplicate'],
    SAVE,
  ],
  [
    'editor-discard',
    'demo',
    SETS,
    ADD_SET,
    [fillField, 'Label', 'A5'],
    [pressControl, 'Back'],
  ],

  ['detail-in-use', 'demo', SET_A2],
  ['detail-queued', 'demo', [openSetDetail, 'A3']],
  [
    'detail-retired',
    'edge-cases',
    SETS,
    SHOW_RETIRED,
    [pressControl, /^Old pair,/],
  ],
  [
    'detail-rename-first',
    'edge-cases',
    SETS,
    SHOW_RETIRED,
    [pressControl, /^Some cells,.*Retired/],
    [pressControl, 'Restore'],
  ],
  ['detail-delete', 'demo', SET_A2, [pressControl, 'Delete']],
  ['detail-extreme-location', 'extreme', [openSetDetail, 'W+2']],
  ['detail-ready.full', 'demo', [openSetDetail, 'A1']],
  ['detail-no-charges.full', 'edge-cases', [openSetDetail, 'No charges']],
  ['detail-no-readings.full', 'edge-cases', [openSetDetail, 'No readings']],
  ['detail-one-reading.full', 'edge-cases', [openSetDetail, 'One reading']],
  ['detail-some-cells.full', 'edge-cases', [openSetDetail, 'Some cells']],
  ['detail-extreme.full', 'extreme', [openSetDetail, WIDE_LABEL]],

  ['history-charges', 'usual', SET_A2, [pressControl, /^Show all .* charges/]],
  ['history-uses', 'usual', SET_A2, [pressControl, /^Show all .* uses/]],

  ['charge', 'demo', RECORD_CHARGE],
  [
    'charge-readings',
    'demo',
    RECORD_CHARGE,
    [enterReadings, ['1900', '1950', '1850']],
  ],
  [
    'charge-range-error',
    'demo',
    RECORD_CHARGE,
    [enterReadings, ['1900', '1950', '7000']],
    SAVE,
  ],
  [
    'charge-future-date',
    'demo',
    RECORD_CHARGE,
    [pressControl, /^Charged at/],
    [pickDate, '2099-01-01T10:00'],
    SAVE,
  ],
  ['charge-save-failed', 'storage-full', RECORD_CHARGE, SAVE],
  [
    'charge-1-cell',
    'extreme',
    [openSetDetail, '🔦 Stirnlampe 🔋'],
    [pressControl, 'Add past charge'],
    [enterReadings, ['790']],
  ],
  [
    'charge-edit-16-cells.full',
    'extreme',
    [openSetDetail, WIDE_LABEL],
    [pressControl, /, Average \d+ mAh/],
  ],

  ['cell', 'demo', SET_A2, CELL_3],
  ['cell-edit', 'demo', SET_A2, CELL_3, [pressControl, /^Edit reading/]],
  ['cell-delete', 'demo', SET_A2, CELL_3, [pressControl, /^Delete reading/]],
  ['cell-no-readings', 'edge-cases', [openSetDetail, 'No readings'], CELL_3],
  ['cell-one-dot', 'edge-cases', [openSetDetail, 'Some cells'], CELL_3],
  ['cell-one-minute', 'edge-cases', [openSetDetail, 'One minute'], CELL_3],
  ['cell-above-rated', 'edge-cases', [openSetDetail, 'Above rated'], CELL_3],
  [
    'cell-extreme',
    'extreme',
    [openSetDetail, WIDE_LABEL],
    [pressControl, /^Cell 12,/],
  ],

  ['settings', 'demo', SETTINGS],
  ['settings-no-data', null, SETTINGS],
  [
    'settings-export-failed',
    'storage-full',
    SETTINGS,
    [pressControl, /^Export backup/],
  ],
  [
    'settings-reading-file',
    'slow-import',
    SETTINGS,
    [pressControl, /^Import backup/],
  ],
  ['settings-import', 'usual', SETTINGS, [pickBackup, BACKUP]],
  ['settings-invalid-file', 'demo', SETTINGS, [pickBackup, '{"sets":[']],
  ['settings-erase', 'demo', SETTINGS, [pressControl, /^Erase all data/]],
];
