import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../../src/services/sqlite/connection';

export interface NodeConnection extends SqlConnection {
  database: Database.Database;
  /** Called before each statement. Throwing from it fails that statement. */
  onStatement?: (sql: string, parameters: SqlValue[]) => void;
}

/** better-sqlite3 binds every number as REAL, whereas expo-sqlite binds integers as INTEGER. */
function convertParameters(parameters: SqlValue[]): unknown[] {
  return parameters.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));
}

/** Runs the SQLite repository in Node, with the defaults and error type of expo-sqlite. */
export function openNodeConnection(path = ':memory:'): NodeConnection {
  const database = new Database(path);
  database.pragma('foreign_keys = OFF');

  async function runStatement<Result>(
    sql: string,
    parameters: SqlValue[],
    execute: () => Result,
  ): Promise<Result> {
    connection.onStatement?.(sql, parameters);
    try {
      return execute();
    } catch (error) {
      // Under Jest, the native error belongs to another realm and fails `instanceof Error`.
      throw new Error((error as Error).message);
    }
  }

  const connection: NodeConnection = {
    database,
    execAsync: (sql) => runStatement(sql, [], () => void database.exec(sql)),
    runAsync: (sql, parameters) =>
      runStatement(sql, parameters, () => database.prepare(sql).run(convertParameters(parameters))),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runStatement(
        sql,
        parameters,
        () => database.prepare(sql).all(convertParameters(parameters)) as Row[],
      ),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => void database.close(),
  };
  return connection;
}
