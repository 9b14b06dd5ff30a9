import { screen } from '@testing-library/react-native';

import { reportHandledError } from '@/services/reportHandledError';
import * as fieldErrors from '@/utils/forms/fieldErrors';

import { createDataset, createOccurrence } from '../support/factories';
import {
  advanceTime,
  getButton,
  pressButton,
  pressOverlayButton,
  renderApp,
  typeText,
} from '../support/renderApp';

const DATASET = createDataset({ occurrences: [createOccurrence()] });

async function deleteOnlyOccurrence() {
  const app = await renderApp(DATASET);
  await pressButton(/^Edit event/);
  await pressButton('Delete event');
  return app;
}

it('undoes a change that was made in a form', async () => {
  const app = await deleteOnlyOccurrence();
  await pressOverlayButton('Undo');
  expect(await app.readStored()).toEqual(DATASET);
});

it('lets a failed Undo be tried again', async () => {
  const app = await deleteOnlyOccurrence();
  app.repository.failNextWrite();
  await pressOverlayButton('Undo');
  await pressOverlayButton('Try again');
  expect(await app.readStored()).toEqual(DATASET);
});

it('reports the cause of a failed write', async () => {
  const app = await renderApp(DATASET);
  app.repository.failNextWrite();
  await pressButton('Log again: Printer jam');
  expect(reportHandledError).toHaveBeenCalledWith('write', new Error('injected write failure'));
});

it('shows progress for a write that takes over 300 ms', async () => {
  const app = await renderApp(DATASET);
  await pressButton(/^Edit event/);
  jest.spyOn(app.repository, 'write').mockReturnValue(new Promise(() => undefined));
  await pressButton('Save');
  await advanceTime(301);
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
});

it('lets a form be closed after its submission has thrown', async () => {
  await renderApp(DATASET);
  await pressButton('Log event');
  await typeText('Note', 'Draft');
  jest.spyOn(fieldErrors, 'findTextError').mockImplementationOnce(() => {
    throw new Error('validation failed');
  });
  await pressButton('Save');
  await pressButton('Close');
  await pressOverlayButton('Discard');
  expect(getButton('Log event')).toBeOnTheScreen();
});
