import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '@/services/sqlite/connection';

export interface NodeConnection extends SqlDatabase {
  database: Database.Database;
  /** Called before each statement. Throwing from it fails that statement. */
  onStatement?: (sql: string, parameters: SqlValue[]) => void;
}

/** better-sqlite3 binds every number as REAL, whereas expo-sqlite binds integers as INTEGER. */
export function convertParameters(parameters: SqlValue[]): unknown[] {
  return parameters.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));
}

/** As in expo-sqlite, rows leave native code as arrays and become objects in JavaScript. */
function composeRows<Row>(columnNames: string[], valueLists: unknown[][]): Row[] {
  return valueLists.map((values) => {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < values.length; index += 1) row[columnNames[index]!] = values[index];
    return row as Row;
  });
}

/** Under Jest, a native error belongs to another realm and fails `instanceof Error`. */
async function convertErrors<Result>(execute: () => Result): Promise<Result> {
  try {
    return execute();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

/** Runs the SQLite repository in Node, with the defaults and error type of expo-sqlite. */
export function openNodeConnection(path = ':memory:'): NodeConnection {
  const database = new Database(path);
  database.pragma('foreign_keys = OFF');

  const connection: NodeConnection = {
    database,
    async execAsync(sql) {
      connection.onStatement?.(sql, []);
      await convertErrors(() => database.exec(sql));
    },
    async prepareAsync(sql) {
      const statement = await convertErrors(() => database.prepare(sql));
      const columnNames = statement.reader ? statement.columns().map(({ name }) => name) : [];
      return {
        async executeAsync<Row>(parameters: SqlValue[]) {
          connection.onStatement?.(sql, parameters);
          const values = convertParameters(parameters);
          const rows = await convertErrors(() =>
            statement.reader ? statement.raw().all(values) : void statement.run(values),
          );
          return {
            getAllAsync: async () => composeRows<Row>(columnNames, (rows ?? []) as unknown[][]),
          };
        },
        // better-sqlite3 finalizes a statement when it is garbage-collected.
        finalizeAsync: async () => undefined,
      };
    },
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  };
  return connection;
}
