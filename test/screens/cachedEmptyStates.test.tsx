import { screen } from '@testing-library/react-native';

import { createDataset, createEmptyDataset, createOccurrence } from '../support/factories';
import {
  openTab,
  pressButton,
  pressOverlayButton,
  renderApp,
  typeText,
} from '../support/renderApp';

function suspendReads({ repository }) {
  jest.spyOn(repository, 'read').mockReturnValue(new Promise(() => {}));
}

it.each([
  ['Problems', 'No problems logged'],
  ['Analytics', 'No events in this period'],
])('%s does not show its empty state again after the first log', async (tabName, emptyText) => {
  const app = await renderApp(createEmptyDataset());
  await openTab(tabName);
  expect(screen.getByText(emptyText)).toBeOnTheScreen();
  await openTab('Log');
  await pressButton('Log event');
  await typeText('Problem', 'Printer jam');
  await typeText('New category name', 'Office');
  await pressButton('Save');
  suspendReads(app);
  await openTab(tabName);
  expect(screen.queryByText(emptyText)).toBeNull();
});

it('Problem Detail does not call a problem gone after its deletion was undone', async () => {
  const app = await renderApp(createDataset({ occurrences: [createOccurrence()] }));
  await openTab('Problems');
  await pressButton(/^1\. Printer jam/);
  await pressButton(/^Edit event/);
  await pressButton('Delete event');
  expect(screen.getByText('This problem is gone')).toBeOnTheScreen();
  await pressOverlayButton('Back');
  await pressOverlayButton('Undo');
  suspendReads(app);
  await pressOverlayButton(/^1\. Printer jam/);
  expect(screen.queryByText('This problem is gone')).toBeNull();
});
