import {
  NitroSQLite,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type {Database, SqlValue} from '../types';
import {createPrivateDirectory} from './privateDirectory';

const DIRECTORY_NAME = 'database';
const FILE_NAME = 'akuru-dhoni.sqlite';

function openConnection(): NitroSQLiteConnection {
  try {
    // A native connection outlives a JavaScript reload and makes open() throw.
    NitroSQLite.native.close(FILE_NAME);
  } catch {
    // After a cold start there is no connection to close.
  }
  // location is relative to DocumentDirectoryPath on both platforms.
  return NitroSQLite.open({name: FILE_NAME, location: DIRECTORY_NAME});
}

export function createSqliteDatabase(): Database {
  let connection: NitroSQLiteConnection | undefined;

  function getConnection(): NitroSQLiteConnection {
    if (!connection) {
      throw new Error(`Database ${FILE_NAME} is not open; call open() first`);
    }
    return connection;
  }

  return {
    async open() {
      await createPrivateDirectory(DIRECTORY_NAME);
      connection ??= openConnection();
      // Android may give SQLite no writable temporary directory, which fails
      // a large sort or cascading delete with "disk I/O error".
      await connection.executeAsync('PRAGMA temp_store = MEMORY');
    },

    async execute<Row>(sql: string, params?: SqlValue[]) {
      const {rows} = await getConnection().executeAsync(sql, params);
      return rows._array as Row[];
    },

    // transaction() skips ROLLBACK after a failed COMMIT; a batch does not.
    async executeBatch(statements) {
      await getConnection().executeBatchAsync(
        // A command runs once for each parameter set. A flat [] is read as
        // zero sets and skips the statement, so params is always nested.
        statements.map(({sql, params = []}) => ({
          query: sql,
          params: [params],
        })),
      );
    },
  };
}
