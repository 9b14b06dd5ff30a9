import { openSqliteContext } from './dataContext';
import { createPopulatedDataset } from './factories';

async function countStatements(runUseCase, prepare) {
  const context = await openSqliteContext(createPopulatedDataset());
  await prepare(context);
  context.connection.onStatement = jest.fn();
  await runUseCase(context);
  return context.connection.onStatement.mock.calls.length;
}

function failStatement(connection, failingIndex) {
  let index = -1;
  connection.onStatement = () => {
    index += 1;
    if (index === failingIndex) throw new Error('injected failure');
  };
}

/** Fails each statement of `runUseCase` in turn, and expects the database to keep its bytes. */
export async function expectAtomicWrite(runUseCase, prepare = async () => undefined) {
  const statementCount = await countStatements(runUseCase, prepare);
  const context = await openSqliteContext(createPopulatedDataset());
  await prepare(context);
  const originalBytes = context.connection.database.serialize();

  for (let index = 0; index < statementCount; index += 1) {
    failStatement(context.connection, index);
    await expect(runUseCase(context)).rejects.toThrow('injected failure');
    expect(context.connection.database.serialize().equals(originalBytes)).toBe(true);
  }
  expect(statementCount).toBeGreaterThanOrEqual(3);
}
