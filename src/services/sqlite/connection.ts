import { createSerialQueue } from '@/utils/common/serialQueue';

export type SqlValue = string | number | null;

interface SqlStatement {
  executeAsync<Row>(parameters: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the repository calls. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<SqlStatement>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

/** Runs one statement at a time, in the order of the calls. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  selectOptionalRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  /** For statements that always return a row, such as an aggregate without GROUP BY. */
  selectRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row>;
  runInTransaction<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createConnection(database: SqlDatabase): SqlConnection {
  // Values are always bound, so the set of SQL texts is small and fixed. Reusing a statement saves
  // its compilation and two asynchronous native calls.
  const statementsBySql = new Map<string, SqlStatement>();

  // expo-sqlite throws when one prepared statement runs twice at once, and concurrent prepares race
  // on Android (expo/expo#48995).
  const enqueueStatement = createSerialQueue();

  function runScript(sql: string): Promise<void> {
    return enqueueStatement(() => database.execAsync(sql));
  }

  function withStatement<Result>(
    sql: string,
    task: (statement: SqlStatement) => Promise<Result>,
  ): Promise<Result> {
    return enqueueStatement(async () => {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        return await task(statement);
      } catch (error) {
        // A failed statement repeats its error when it is next reset or finalized.
        statementsBySql.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    });
  }

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return withStatement(sql, async (statement) =>
      (await statement.executeAsync<Row>(parameters)).getAllAsync(),
    );
  }

  return {
    runScript,

    async runStatement(sql, parameters = []) {
      await withStatement(sql, (statement) => statement.executeAsync(parameters));
    },

    selectRows,

    selectOptionalRow: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await selectRows<Row>(sql, parameters))[0] ?? null,

    async selectRow<Row>(sql: string, parameters?: SqlValue[]) {
      const [row] = await selectRows<Row>(sql, parameters);
      if (row === undefined) throw new Error(`expected one row, received none from: ${sql}`);
      return row;
    },

    // expo-sqlite's withTransactionAsync always issues ROLLBACK. SQLite rolls back by itself on a
    // full disk, and the redundant ROLLBACK would then throw and mask the original error.
    async runInTransaction(task) {
      await runScript('BEGIN IMMEDIATE');
      try {
        const result = await task();
        await runScript('COMMIT');
        return result;
      } catch (error) {
        if (await enqueueStatement(() => database.isInTransactionAsync()))
          await runScript('ROLLBACK');
        throw error;
      }
    },
  };
}
