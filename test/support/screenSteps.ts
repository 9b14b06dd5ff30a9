import { createPopulatedDataset } from './factories';
import { openTab, renderApp } from './renderApp';

export async function renderTab(tabName, dataset = createPopulatedDataset(), overrides = {}) {
  const app = await renderApp(dataset, overrides);
  await openTab(tabName);
  return app;
}

/** The stored occurrence whose ID came from the app's `createId`, and not from the dataset. */
export async function readNewOccurrence(app) {
  return (await app.readStored()).occurrences.find(({ id }) => id.startsWith('id-'));
}
