// The native half of react-native-nitro-sqlite, on real SQLite. Follows
// operations.cpp and sqliteExecuteBatch.cpp.
import {createFakeDatabase} from '../fakeDatabase';
import {DocumentDirectoryPath} from './reactNativeFs';

let database;
/** Absolute path of the open database file. Outlives a JavaScript reload. */
let openPath = null;

export async function resetSqlite() {
  database = await createFakeDatabase();
  await database.open();
  openPath = null;
}

export function getOpenPath() {
  return openPath;
}

/** Nitro tries the nested array type first, and an empty array matches it. */
function expandCommand({query, params}) {
  const isNested = params?.every(Array.isArray) ?? false;
  const parameterSets = isNested ? params : [params];
  return parameterSets.map(values => ({sql: query, params: values}));
}

function assertOpen(name) {
  if (openPath === null) {
    throw new Error(`${name} is not open`);
  }
}

export const hybridSqlite = {
  open(name, location) {
    if (openPath !== null) {
      throw new Error(`${name} is already open`);
    }
    openPath = `${DocumentDirectoryPath}/${location}/${name}`;
  },
  close(name) {
    assertOpen(name);
    openPath = null;
  },
  async executeAsync(name, sql, params) {
    assertOpen(name);
    return {results: await database.execute(sql, params)};
  },
  async executeBatchAsync(name, commands) {
    assertOpen(name);
    await database.executeBatch(commands.flatMap(expandCommand));
    return {};
  },
};
