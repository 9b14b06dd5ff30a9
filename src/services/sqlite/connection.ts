export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repository calls. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

export async function selectOptionalRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row | null> {
  const [row] = await connection.getAllAsync<Row>(sql, parameters);
  return row ?? null;
}

/** For statements that always return a row, such as an aggregate without GROUP BY. */
export async function selectRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const row = await selectOptionalRow<Row>(connection, sql, parameters);
  if (row === null) throw new Error(`expected one row, received none from: ${sql}`);
  return row;
}

/**
 * Replaces expo-sqlite's `withTransactionAsync`, which always issues ROLLBACK. SQLite rolls back by
 * itself on a full disk, and the redundant ROLLBACK would then throw and mask the original error.
 */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}
