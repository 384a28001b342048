import type {Database} from '../services/types';

/** Empties every table in one transaction. Deleting child cascades. */
export function deleteAllRows(database: Database): Promise<void> {
  return database.executeBatch([
    {sql: 'DELETE FROM child'},
    {sql: 'DELETE FROM recording'},
  ]);
}
