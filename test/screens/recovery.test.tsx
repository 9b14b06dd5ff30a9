import { screen } from '@testing-library/react-native';

import { UnsupportedSchemaError } from '@/services/errors';
import { reportHandledError } from '@/services/reportHandledError';

import { createPickedBackup, createPickedFile } from '../support/backupFile';
import { openFakeContext, readDataset } from '../support/dataContext';
import {
  createDataset,
  createEmptyDataset,
  createOccurrence,
  createPopulatedDataset,
  createProblem,
} from '../support/factories';
import {
  createTestServices,
  getButton,
  openTab,
  pressButton,
  pressOverlayButton,
  pressTwice,
  renderApp,
  renderServices,
} from '../support/renderApp';

const CORRUPTION_ERROR = new Error('Error code 11: database disk image is malformed');
const DAMAGE_TITLE = 'Unsnag’s database is damaged';

async function renderWithOpenFailure(error = CORRUPTION_ERROR) {
  const context = await openFakeContext(createDataset());
  const services = createTestServices(context.repository);
  services.database.open.mockRejectedValueOnce(error);
  await renderServices(services);
  return { ...services, readStored: () => readDataset(context) };
}

describe('a database that fails to open', () => {
  it.each([
    [new UnsupportedSchemaError(3, 2), /Update Unsnag/],
    [new Error('database or disk is full'), /storage is full/],
    [new Error('disk I/O error'), /can’t reach your phone’s storage/],
  ])('is not offered for replacement after %s', async (error, expectedAdvice) => {
    await renderWithOpenFailure(error);
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toEqual([getButton('Try again')]);
  });

  it('is reported', async () => {
    await renderWithOpenFailure();
    expect(reportHandledError).toHaveBeenCalledWith('openDatabase', CORRUPTION_ERROR);
  });

  it('is opened once more on a double-tapped "Try again"', async () => {
    const { database } = await renderWithOpenFailure();
    await pressTwice('Try again');
    expect(database.open).toHaveBeenCalledTimes(2);
    expect(getButton('Log event')).toBeOnTheScreen();
  });
});

describe('"Restore from a backup"', () => {
  async function pickFile(file) {
    const app = await renderWithOpenFailure();
    app.backupFiles.pickFile.mockResolvedValue(file);
    await pressButton('Restore from a backup');
    return app;
  }

  it('opens the app with the records of the file', async () => {
    const { readStored } = await pickFile(createPickedBackup(createPopulatedDataset()));
    await pressOverlayButton('Restore');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(await readStored()).toEqual(createPopulatedDataset());
  });

  it('sets nothing aside when its question is cancelled', async () => {
    const { database } = await pickFile(createPickedBackup(createPopulatedDataset()));
    await pressOverlayButton('Cancel');
    expect(database.replace).not.toHaveBeenCalled();
  });

  it('sets nothing aside for a file that is not a backup', async () => {
    const { database } = await pickFile(createPickedFile('shopping list'));
    expect(screen.getByText(/isn’t an Unsnag backup/)).toBeOnTheScreen();
    expect(database.replace).not.toHaveBeenCalled();
  });

  it('blames the storage, and not the file, when the disk is full', async () => {
    const { database } = await pickFile(createPickedBackup(createPopulatedDataset()));
    database.replace.mockRejectedValueOnce(new Error('database or disk is full'));
    await pressOverlayButton('Restore');
    expect(screen.getByText(/^Your phone’s storage is full/)).toBeOnTheScreen();
  });
});

describe('"Repair my data" at start-up', () => {
  it('is not offered when the records are unreadable', async () => {
    const services = createTestServices((await openFakeContext()).repository);
    services.database.open.mockRejectedValue(CORRUPTION_ERROR);
    services.database.salvage.mockRejectedValue(CORRUPTION_ERROR);
    await renderServices(services);
    expect(screen.queryByRole('button', { name: 'Repair my data' })).toBeNull();
  });

  it('counts the invalid and orphaned records that it leaves out', async () => {
    const { database } = await renderWithOpenFailure();
    database.salvage.mockResolvedValue(
      createDataset({
        problems: [
          createProblem(),
          createProblem({ id: 'train', title: 'Late train', status: '?' }),
        ],
        occurrences: [createOccurrence(), createOccurrence({ problemId: 'train' })],
      }),
    );
    await pressButton('Repair my data');
    await pressOverlayButton('Repair');
    expect(screen.getByText('2 damaged records left out')).toBeOnTheScreen();
  });
});

describe('"Start again"', () => {
  it('opens the app with no records', async () => {
    const { readStored } = await renderWithOpenFailure();
    await pressButton('Start again');
    await pressOverlayButton('Start with no data');
    expect(getButton('Log event')).toBeOnTheScreen();
    expect(await readStored()).toEqual(createEmptyDataset());
  });

  it('sets nothing aside when its question is cancelled', async () => {
    const { database } = await renderWithOpenFailure();
    await pressButton('Start again');
    await pressOverlayButton('Cancel');
    expect(database.replace).not.toHaveBeenCalled();
  });
});

describe('corruption after start-up', () => {
  async function failNextCall(method) {
    const app = await renderApp(createPopulatedDataset());
    jest.spyOn(app.repository, method).mockRejectedValueOnce(CORRUPTION_ERROR);
    return app;
  }

  it('leads from a read to the error screen', async () => {
    await failNextCall('read');
    await openTab('Problems');
    expect(screen.getByText(DAMAGE_TITLE)).toBeOnTheScreen();
  });

  it('leads from a damaged column name to the error screen', async () => {
    const { repository } = await renderApp();
    jest.spyOn(repository, 'read').mockRejectedValueOnce(new Error('no such column: color'));
    await openTab('Problems');
    expect(screen.getByText(DAMAGE_TITLE)).toBeOnTheScreen();
  });

  it('leads from a write to the error screen', async () => {
    await failNextCall('write');
    await pressButton(/^Log Late\b/);
    expect(screen.getByText(DAMAGE_TITLE)).toBeOnTheScreen();
  });

  it('sets nothing aside when the repair is cancelled', async () => {
    const { services } = await failNextCall('read');
    await openTab('Problems');
    await pressOverlayButton('Repair my data');
    await pressOverlayButton('Cancel');
    expect(services.database.replace).not.toHaveBeenCalled();
  });

  it('is repaired with every record', async () => {
    const { services } = await failNextCall('read');
    await openTab('Problems');
    await pressOverlayButton('Repair my data');
    await pressOverlayButton('Repair');
    expect(services.database.replace.mock.lastCall[0]).toEqual(createPopulatedDataset());
    expect(screen.getByText('Your data is repaired')).toBeOnTheScreen();
  });
});
