import { createConnection } from '@/services/sqlite/connection';

/** Counts overlapping calls. Like expo-sqlite's, a statement is in use until its rows are read. */
function createDatabase() {
  const database = { activeCount: 0, maxActiveCount: 0 };
  function begin() {
    database.activeCount += 1;
    database.maxActiveCount = Math.max(database.maxActiveCount, database.activeCount);
  }
  async function end(result) {
    await new Promise((resolve) => setTimeout(resolve));
    database.activeCount -= 1;
    return result;
  }
  const statement = {
    async executeAsync() {
      begin();
      return { getAllAsync: () => end([]) };
    },
  };
  function runCall() {
    begin();
    return end(statement);
  }
  return Object.assign(database, { prepareAsync: runCall, execAsync: runCall });
}

it('never overlaps native calls, even for statements that are started together', async () => {
  const database = createDatabase();
  const connection = createConnection(database);
  await Promise.all([
    connection.selectRows('SELECT 1'),
    connection.selectRows('SELECT 1'),
    connection.selectRows('SELECT 2'),
    connection.runScript('PRAGMA optimize'),
  ]);
  expect(database.maxActiveCount).toBe(1);
});
