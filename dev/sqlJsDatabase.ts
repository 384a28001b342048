import type {Database as SqlJsConnection} from 'sql.js';
import type {Database, SqlStatement, SqlValue} from '../services/types';

/** Like nitro-sqlite, runs only the first statement and rejects undefined. */
export function runStatement<Row>(
  connection: SqlJsConnection,
  sql: string,
  params: SqlValue[] = [],
): Row[] {
  const undefinedIndex = params.findIndex(param => param === undefined);
  if (undefinedIndex !== -1) {
    throw new Error(`params[${undefinedIndex}] is undefined in: ${sql}`);
  }
  const statement = connection.prepare(sql, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(
  connection: SqlJsConnection,
  statements: SqlStatement[],
): void {
  if (statements.length === 0) {
    throw new Error('statements must not be empty');
  }
  connection.run('BEGIN');
  try {
    statements.forEach(({sql, params}) =>
      runStatement(connection, sql, params),
    );
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  }
}

export function isWriteStatement(sql: string): boolean {
  return !/^\s*(SELECT|PRAGMA)\b/i.test(sql);
}

/** Returns the database file. export() alone would reset foreign_keys. */
export function exportDatabaseFile(connection: SqlJsConnection): Uint8Array {
  const [pragma] = runStatement<{foreign_keys: number}>(
    connection,
    'PRAGMA foreign_keys',
  );
  const bytes = connection.export();
  connection.run(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
  return bytes;
}

/** onWrite runs after each committed write; the write waits for its promise. */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  onWrite?: () => void | Promise<void>,
): Database {
  let isOpen = false;

  function assertOpen(): void {
    if (!isOpen) {
      throw new Error('open() must be called before a statement runs');
    }
  }

  return {
    async open() {
      isOpen = true;
    },
    async execute<Row>(sql: string, params?: SqlValue[]) {
      assertOpen();
      const rows = runStatement<Row>(connection, sql, params);
      if (isWriteStatement(sql)) {
        await onWrite?.();
      }
      return rows;
    },
    async executeBatch(statements) {
      assertOpen();
      runTransaction(connection, statements);
      await onWrite?.();
    },
  };
}
