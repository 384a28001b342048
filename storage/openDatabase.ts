import type {Database} from '../services/types';
import {INITIAL_SCHEMA} from './migrations/001-initialSchema';
import {ADAPTIVE_PRACTICE} from './migrations/002-adaptivePractice';

// MIGRATIONS[n] upgrades user_version n to n + 1. Append only: see docs/storage.md.
const MIGRATIONS = [INITIAL_SCHEMA, ADAPTIVE_PRACTICE];

/** Opens the connection and applies each pending migration in a transaction. */
export async function openDatabase(database: Database): Promise<void> {
  await database.open();
  await database.execute('PRAGMA foreign_keys = ON');

  const [{user_version: storedVersion}] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }

  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.executeBatch([
      ...MIGRATIONS[version].map(sql => ({sql})),
      // A PRAGMA takes no bound parameters.
      {sql: `PRAGMA user_version = ${version + 1}`},
    ]);
  }
}
