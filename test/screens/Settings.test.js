import { act, screen } from '@testing-library/react-native';
import { buildAppDataWithReadings } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getControl, pressControls } from '../support/userActions';

let fileTransfer;
let storage;

beforeEach(async () => {
  ({ fileTransfer, storage } = await renderApp(
    buildAppDataWithReadings([1900]),
  ));
  await pressControls('Settings');
});

test('the notice says that readings are observations', () => {
  expect(
    screen.getByText(
      /^Readings are observations only.*manufacturer’s guidance/,
    ),
  ).toBeOnTheScreen();
});

describe.each([
  ['Export backup', 'shareFile', 'rotacell-backup-2027-01-08.json'],
  ['Save backup to a folder', 'saveFile', 'rotacell-backup-2027-01-08.json'],
  ['Export for a spreadsheet', 'shareFile', 'rotacell-readings-2027-01-08.csv'],
])('"%s"', (name, methodName, fileName) => {
  test(`passes ${fileName} to ${methodName}`, async () => {
    await pressControls(name);

    expect(fileTransfer[methodName]).toHaveBeenCalledWith(
      expect.objectContaining({ fileName }),
    );
  });

  test('reports a failure', async () => {
    fileTransfer[methodName].mockRejectedValue(new Error('EIO'));

    await pressControls(name);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not export/);
  });

  test('is disabled without data', async () => {
    await pressControls('Erase all data', 'Erase');

    expect(getControl(name)).toBeDisabled();
  });
});

test('a cancelled save is silent', async () => {
  fileTransfer.saveFile.mockResolvedValue(false);

  await pressControls('Save backup to a folder');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a share that never settles does not block the next export', async () => {
  fileTransfer.shareFile.mockReturnValue(new Promise(() => {}));
  await pressControls('Export backup');
  await act(() => jest.advanceTimersByTimeAsync(2000));

  await pressControls('Export backup');

  expect(fileTransfer.shareFile).toHaveBeenCalledTimes(2);
});

test('erasing empties the storage', async () => {
  await pressControls('Erase all data', 'Erase');

  expect(storage.getSavedData().sets).toEqual([]);
});

test('erasing removes cached exports', async () => {
  fileTransfer.clearExports.mockClear();

  await pressControls('Erase all data', 'Erase');

  expect(fileTransfer.clearExports).toHaveBeenCalledTimes(1);
});

test('a failed erase says so', async () => {
  jest.spyOn(storage, 'erase').mockRejectedValue(new Error('EIO'));

  await pressControls('Erase all data', 'Erase');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Could not erase everything. Try again.',
  );
});
