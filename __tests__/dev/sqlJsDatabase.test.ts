import initSqlJs from 'sql.js';
import {createSqlJsDatabase, exportDatabaseFile} from '../../dev/sqlJsDatabase';

let connection;
let database;
let onWrite;

beforeEach(async () => {
  connection = new (await initSqlJs()).Database();
  connection.run('CREATE TABLE item (value)');
  onWrite = jest.fn();
  database = createSqlJsDatabase(connection, onWrite);
  await database.open();
});

afterEach(() => connection.close());

test('rejects a statement before open', async () => {
  await expect(
    createSqlJsDatabase(connection).execute('SELECT 1'),
  ).rejects.toThrow('open()');
});

test('runs only the first statement of a string', async () => {
  await database.execute(
    'INSERT INTO item VALUES (1); INSERT INTO item VALUES (2)',
  );

  expect(await database.execute('SELECT * FROM item')).toEqual([{value: 1}]);
});

test('rejects an undefined parameter', async () => {
  await expect(database.execute('SELECT ?', [undefined])).rejects.toThrow(
    'params[0]',
  );
});

test('rejects an empty batch', async () => {
  await expect(database.executeBatch([])).rejects.toThrow('empty');
});

test('calls onWrite for writes and not for reads', async () => {
  await database.execute('INSERT INTO item VALUES (1)');
  await database.executeBatch([{sql: 'DELETE FROM item'}]);
  await database.execute('SELECT * FROM item');

  expect(onWrite).toHaveBeenCalledTimes(2);
});

test('keeps foreign keys on after an export', async () => {
  await database.execute('PRAGMA foreign_keys = ON');

  exportDatabaseFile(connection);

  expect(await database.execute('PRAGMA foreign_keys')).toEqual([
    {foreign_keys: 1},
  ]);
});
