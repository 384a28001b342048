import '../../../test/nativeDoubles/installNativeDoubles';
import {dirname} from 'node:path';
import {listChildren} from '../../../storage/childRepository';
import {openDatabase} from '../../../storage/openDatabase';
import {
  getOpenPath,
  hybridSqlite,
  resetSqlite,
} from '../../../test/nativeDoubles/hybridSqlite';
import {directories} from '../../../test/nativeDoubles/reactNativeFs';

const INSERT_SQL = 'INSERT INTO item VALUES (?, ?)';
const SELECT_SQL = 'SELECT id, label FROM item ORDER BY id';

/** Each call discards the module state of nitro-sqlite, as a reload does. */
function createDatabaseInNewRuntime() {
  jest.resetModules();
  return require('../../../services/native/sqliteDatabase').createSqliteDatabase();
}

async function createDatabaseWithTable() {
  const database = createDatabaseInNewRuntime();
  await database.open();
  await database.execute(
    'CREATE TABLE item (id INTEGER PRIMARY KEY, label TEXT)',
  );
  return database;
}

beforeEach(async () => {
  // nitro-sqlite starts each queued statement with setImmediate.
  jest.useRealTimers();
  await resetSqlite();
});

describe('open', () => {
  test('puts the file in a directory that is excluded from backups', async () => {
    await createDatabaseInNewRuntime().open();

    expect(directories.get(dirname(getOpenPath()))).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('can be repeated', async () => {
    const database = await createDatabaseWithTable();

    await database.open();

    expect(await database.execute(SELECT_SQL)).toEqual([]);
  });

  test('can be called twice concurrently', async () => {
    const database = createDatabaseInNewRuntime();

    await Promise.all([database.open(), database.open()]);

    expect(await database.execute('SELECT 1 AS value')).toEqual([{value: 1}]);
  });

  test('succeeds after a JavaScript reload', async () => {
    await createDatabaseWithTable();
    const database = createDatabaseInNewRuntime();

    await database.open();

    expect(await database.execute(SELECT_SQL)).toEqual([]);
  });

  test('can be retried after a failure', async () => {
    const database = createDatabaseInNewRuntime();
    jest.spyOn(hybridSqlite, 'open').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await expect(database.open()).rejects.toThrow('unable to open');

    await expect(database.open()).resolves.toBeUndefined();
  });

  test('keeps temporary files in memory', async () => {
    const tempStoreMemory = 2;
    const database = await createDatabaseWithTable();

    expect(await database.execute('PRAGMA temp_store')).toEqual([
      {temp_store: tempStoreMemory},
    ]);
  });
});

describe('execute', () => {
  test('rejects before open', async () => {
    const database = createDatabaseInNewRuntime();

    await expect(database.execute('SELECT 1')).rejects.toThrow('is not open');
  });

  test.each(['ޢާއިޝާ', "O'Neil", null])('binds and returns %p', async label => {
    const database = await createDatabaseWithTable();

    await database.execute(INSERT_SQL, [1, label]);

    expect(await database.execute(SELECT_SQL)).toEqual([{id: 1, label}]);
  });

  test('waits for a batch that is in progress', async () => {
    const database = await createDatabaseWithTable();

    database.executeBatch([{sql: INSERT_SQL, params: [1, 'a']}]);

    expect(await database.execute(SELECT_SQL)).toEqual([{id: 1, label: 'a'}]);
  });
});

describe('executeBatch', () => {
  const DUPLICATE_INSERTS = [
    {sql: INSERT_SQL, params: [1, 'a']},
    {sql: INSERT_SQL, params: [1, 'b']},
  ];

  test.each([{params: undefined}, {params: []}])(
    'runs a statement whose params are $params',
    async ({params}) => {
      const database = await createDatabaseWithTable();

      await database.executeBatch([
        {sql: 'INSERT INTO item DEFAULT VALUES', params},
      ]);

      expect(await database.execute(SELECT_SQL)).toHaveLength(1);
    },
  );

  test('rolls back when a statement fails', async () => {
    const database = await createDatabaseWithTable();

    await expect(database.executeBatch(DUPLICATE_INSERTS)).rejects.toThrow(
      'UNIQUE',
    );

    expect(await database.execute(SELECT_SQL)).toEqual([]);
  });

  test('commits after an earlier rollback', async () => {
    const database = await createDatabaseWithTable();
    await expect(database.executeBatch(DUPLICATE_INSERTS)).rejects.toThrow();

    await database.executeBatch([{sql: INSERT_SQL, params: [2, 'c']}]);

    expect(await database.execute(SELECT_SQL)).toEqual([{id: 2, label: 'c'}]);
  });

  test("runs the app's migrations", async () => {
    const database = createDatabaseInNewRuntime();

    await openDatabase(database);

    expect(await listChildren(database)).toEqual([]);
  });
});
