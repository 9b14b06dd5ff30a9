import { screen } from '@testing-library/react-native';

import { createDataset, createOccurrence } from '../support/factories';
import { getButton, pressButton, pressRadio, renderApp } from '../support/renderApp';

const DATASET = createDataset({ occurrences: [createOccurrence({ minutes: 12 })] });

it('lists the totals after a write, not those read before it', async () => {
  await renderApp(DATASET);
  await pressButton('Log event');
  await pressButton('Close');
  await pressButton('Log again: Printer jam');
  await pressButton('Log event');
  expect(getButton(/^2 events · last at/)).toBeOnTheScreen();
});

it('edits an event from its last saved values', async () => {
  await renderApp(DATASET);
  await pressButton(/^Edit event/);
  await pressRadio('30 minutes');
  await pressButton('Save');
  await pressButton(/^Edit event/);
  expect(screen.getByLabelText('Minutes lost')).toHaveDisplayValue('30');
});
