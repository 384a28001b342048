import seedrandom from 'seedrandom';
import initSqlJs from 'sql.js';
import {
  createSqlJsDatabase,
  isWriteStatement,
  runStatement,
} from '../dev/sqlJsDatabase';

// Starts at import, before any test installs fake timers.
const sqlJsPromise = initSqlJs();
const getFileNameRandom = seedrandom('database-file-names');

// sql.js names its in-memory file with Math.random, which restarts from one
// seed in every test, so tests would share a file.
async function createConnection() {
  const {Database} = await sqlJsPromise;
  const testRandom = Math.random;
  Math.random = getFileNameRandom;
  const connection = new Database();
  Math.random = testRandom;
  return connection;
}

/** An empty, unopened Database on real SQLite, with switches for failures. */
export async function createFakeDatabase() {
  const connection = await createConnection();
  const database = createSqlJsDatabase(connection);

  const fakeDatabase = {
    failOpen: false,
    failWrites: false,
    /** Runs a statement synchronously, whatever the failure switches are. */
    query: (sql, params = []) => runStatement(connection, sql, params),
    async open() {
      if (fakeDatabase.failOpen) {
        throw new Error('unable to open database file');
      }
      return database.open();
    },
    async execute(sql, params = []) {
      if (fakeDatabase.failWrites && isWriteStatement(sql)) {
        throw new Error('database or disk is full');
      }
      return database.execute(sql, params);
    },
    async executeBatch(statements) {
      if (fakeDatabase.failWrites) {
        throw new Error('database or disk is full');
      }
      return database.executeBatch(statements);
    },
  };
  return fakeDatabase;
}
