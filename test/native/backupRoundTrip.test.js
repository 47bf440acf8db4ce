import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { fileSystem } from '../../src/native/fileSystem';
import { fileTransfer } from '../../src/native/fileTransfer';
import { createFileStorage } from '../../src/storage/createFileStorage';
import { parseBackupV1 } from '../fixtures/backupV1';
import { renderApp } from '../support/renderApp';
import { pressControls } from '../support/userActions';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../fakes/fakeLibraries').createFileLibrary(),
);
jest.mock('@react-native-documents/picker', () =>
  require('../fakes/fakeLibraries').createPickerLibrary(),
);
jest.mock('react-native-share', () =>
  require('../fakes/fakeLibraries').createShareLibrary(),
);

test('an export restores all data after an erase, through the real storage and adapters', async () => {
  const storage = createFileStorage(fileSystem);
  await storage.save(parseBackupV1());
  Share.open.mockImplementation(async ({ url }) =>
    writeFile('/cache/backup 2.json', await readFile(url)),
  );
  pick.mockResolvedValue([
    { uri: 'file:///cache/backup%202.json', size: null },
  ]);
  await renderApp(undefined, { storage, fileTransfer });

  await pressControls('Settings', 'Export backup', 'Erase all data', 'Erase');
  await pressControls('Home', 'Import a backup', 'Replace');

  const { appData } = await createFileStorage(fileSystem).load();
  expect(appData).toEqual(parseBackupV1());
});
