import { readBackupFile } from '../../src/utils/readBackupFile';
import { buildPickedFile } from '../fakes/memoryFileTransfer';
import { BACKUP_V1_TEXT, parseBackupV1 } from '../fixtures/backupV1';

test('a file of exactly 50 MB is read', async () => {
  expect(
    await readBackupFile(
      buildPickedFile(Buffer.from(BACKUP_V1_TEXT), 50000000),
    ),
  ).toEqual(parseBackupV1());
});

test('a file above 50 MB is refused before it is read', async () => {
  const pickedFile = buildPickedFile(Buffer.alloc(0), 50000001);

  await expect(readBackupFile(pickedFile)).rejects.toMatchObject({
    code: 'fileTooLarge',
  });

  expect(pickedFile.readBase64).not.toHaveBeenCalled();
});

test('a file above 50 MB with no reported size is refused', async () => {
  await expect(
    readBackupFile(buildPickedFile(Buffer.alloc(50000001))),
  ).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test.each(['latin1', 'utf16le'])(
  'a file encoded as %s is refused',
  async encoding => {
    await expect(
      readBackupFile(buildPickedFile(Buffer.from(BACKUP_V1_TEXT, encoding))),
    ).rejects.toMatchObject({ code: 'invalidEncoding' });
  },
);
