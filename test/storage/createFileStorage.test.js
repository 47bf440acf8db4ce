import { createEmptyAppData } from '../../src/domain/model';
import { createFileStorage } from '../../src/storage/createFileStorage';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { buildAppDataWithSets } from '../support/builders';

const PRIMARY_PATH = '/documents/data/data.json';
const PREVIOUS_PATH = '/documents/data/data.previous.json';
const FIRST_DATA = buildAppDataWithSets({ label: 'First' });
const SECOND_DATA = buildAppDataWithSets({ label: 'Küche 🔋' });
const TRUNCATED_BYTES = Buffer.from('{"sets":[');

describe.each(['ios', 'android'])('with %s file behavior', platform => {
  let fileSystem;
  let storage;

  beforeEach(() => {
    fileSystem = createFakeFileSystem(platform);
    storage = createFileStorage(fileSystem);
  });

  test('load returns empty data on a fresh install', async () => {
    expect(await storage.load()).toEqual({
      appData: createEmptyAppData(),
      isPrimaryCorrupt: false,
    });
  });

  test('load rejects a corrupt primary file that has no previous file', async () => {
    await storage.save(FIRST_DATA);
    fileSystem.entries.set(PRIMARY_PATH, TRUNCATED_BYTES);

    await expect(storage.load()).rejects.toMatchObject({ code: 'invalidJson' });
  });

  describe('after two saves', () => {
    beforeEach(async () => {
      await storage.save(FIRST_DATA);
      await storage.save(SECOND_DATA);
    });

    test('a new process loads the second save', async () => {
      expect(await createFileStorage(fileSystem).load()).toEqual({
        appData: SECOND_DATA,
        isPrimaryCorrupt: false,
      });
    });

    test('load uses the previous file when the primary is missing', async () => {
      fileSystem.entries.delete(PRIMARY_PATH);

      expect(await storage.load()).toEqual({
        appData: FIRST_DATA,
        isPrimaryCorrupt: false,
      });
    });

    test.each([
      ['empty', Buffer.alloc(0)],
      ['truncated', TRUNCATED_BYTES],
      ['not UTF-8', Buffer.from([0xff, 0xfe])],
    ])(
      'load reports a fallback from a primary file that is %s',
      async (_, bytes) => {
        fileSystem.entries.set(PRIMARY_PATH, bytes);

        expect(await storage.load()).toEqual({
          appData: FIRST_DATA,
          isPrimaryCorrupt: true,
        });
      },
    );

    test('a save after a fallback keeps the intact previous file', async () => {
      fileSystem.entries.set(PRIMARY_PATH, TRUNCATED_BYTES);
      await storage.load();

      await storage.save(SECOND_DATA);

      expect(JSON.parse(fileSystem.entries.get(PREVIOUS_PATH))).toEqual(
        FIRST_DATA,
      );
    });

    test.each([
      ['invalidValue', buildAppDataWithSets({ cellCount: 17 })],
      ['newerVersion', { preferences: { schemaVersion: 2 } }],
    ])('load rejects with %s instead of falling back', async (code, json) => {
      fileSystem.entries.set(PRIMARY_PATH, Buffer.from(JSON.stringify(json)));

      await expect(storage.load()).rejects.toMatchObject({ code });
    });

    test.each(['listDirectory', 'readText'])(
      'load rejects on an I/O error in %s',
      async methodName => {
        jest
          .spyOn(fileSystem, methodName)
          .mockRejectedValueOnce(new Error('EIO'));

        await expect(storage.load()).rejects.toThrow('EIO');
      },
    );

    test('a failed load writes nothing', async () => {
      fileSystem.entries.set(PRIMARY_PATH, TRUNCATED_BYTES);
      fileSystem.entries.set(PREVIOUS_PATH, TRUNCATED_BYTES);
      const expectedEntries = new Map(fileSystem.entries);

      await expect(storage.load()).rejects.toThrow();

      expect(fileSystem.entries).toEqual(expectedEntries);
    });

    test('erase leaves no file', async () => {
      fileSystem.entries.set(
        '/documents/data/data.temporary.json',
        TRUNCATED_BYTES,
      );

      await storage.erase();

      expect(await fileSystem.listDirectory('/documents/data')).toEqual([]);
    });

    test('erase rejects when unlink resolves without deleting', async () => {
      jest.spyOn(fileSystem, 'removePath').mockResolvedValue();

      await expect(storage.erase()).rejects.toThrow('Entry still exists');
    });

    test('readRawData returns the bytes of an unreadable primary file', async () => {
      fileSystem.entries.set(PRIMARY_PATH, Buffer.from([0xff, 0xfe]));

      expect(await storage.readRawData()).toBe('//4=');
    });

    test('readRawData returns the previous file when the primary is missing', async () => {
      fileSystem.entries.delete(PRIMARY_PATH);
      fileSystem.entries.set(PREVIOUS_PATH, Buffer.from('abc'));

      expect(await storage.readRawData()).toBe('YWJj');
    });
  });
});
