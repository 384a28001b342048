import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import type {Database} from '../services/types';
import {createSqlJsDatabase, exportDatabaseFile} from './sqlJsDatabase';

/** SQLite in WebAssembly. Each write saves the database file to IndexedDB. */
export async function createBrowserDatabase(
  storageName: string,
): Promise<Database> {
  const fileKey = `${storageName}.sqlite`;
  const sqlJs = await initSqlJs({
    locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm'),
  });
  const connection = new sqlJs.Database(await get<Uint8Array>(fileKey));
  return createSqlJsDatabase(connection, () =>
    set(fileKey, exportDatabaseFile(connection)),
  );
}
