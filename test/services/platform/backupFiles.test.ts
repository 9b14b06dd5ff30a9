import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createBackup } from '@/services/backup/createBackup';
import { createCsv } from '@/services/backup/createCsv';
import { describeBackupError, describeExportError } from '@/services/backup/describeBackupError';
import { pickBackup } from '@/services/backup/pickBackup';
import { saveToDirectory, shareExport } from '@/services/backup/saveExport';
import { backupFiles } from '@/services/platform/backupFiles';

import nativeModule from '../../../node_modules/expo-file-system/src/ExpoFileSystem';
import { openFakeContext } from '../../support/dataContext';
import { createPopulatedDataset } from '../../support/factories';

// expo-file-system's JavaScript runs as it is, over the in-memory native module that it ships.
// Under Jest, `requireNativeModule` returns a new object each time, so the library's own is imported.

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const documents = new Directory(Paths.document, 'picked');

/** The code of PickerCancelledException (Kotlin) or FilePickingCancelledException (Swift). */
const CANCELLATION = Object.assign(new Error('cancelled by the user'), {
  code: isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED',
});

const spies = [];

function replaceMethod(prototype, method, implementation) {
  spies.push(jest.spyOn(prototype, method).mockImplementation(implementation));
}

function failMethod(prototype, method) {
  replaceMethod(prototype, method, () => {
    throw new Error(`injected ${method} failure`);
  });
}

beforeEach(() => documents.create({ overwrite: true }));
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

async function createFile(create = createBackup) {
  return create(await openFakeContext(createPopulatedDataset()));
}

/** Makes the next pick return a file with `content`. */
function stagePickedFile(content) {
  const file = new File(documents, 'picked.json');
  file.write(content);
  nativeModule.pickFileAsync.mockResolvedValueOnce({ uri: file.uri });
  return file;
}

describe('sharing', () => {
  async function shareFile(exportFile) {
    await shareExport(backupFiles, exportFile);
    return new File(shareAsync.mock.lastCall[0]);
  }

  it.each([
    ['application/json', 'public.json', createBackup],
    ['text/csv', 'public.comma-separated-values-text', createCsv],
  ])('hands over the whole file as %s', async (mimeType, UTI, create) => {
    const exportFile = await createFile(create);
    expect(await (await shareFile(exportFile)).bytes()).toEqual(exportFile.bytes);
    expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType, UTI });
  });

  it('keeps an earlier file, which the receiving app may still read', async () => {
    const earlierFile = await shareFile(await createFile(createCsv));
    await shareFile(await createFile(createBackup));
    expect(earlierFile.exists).toBe(true);
  });

  it('deletes every cached file on request', async () => {
    await shareFile(await createFile(createCsv));
    await shareFile(await createFile(createBackup));
    backupFiles.deleteCachedFiles();
    expect(Paths.cache.list()).toEqual([]);
  });

  it('does not share a file that was written in part', async () => {
    const { write } = File.prototype;
    replaceMethod(File.prototype, 'write', function (bytes) {
      write.call(this, bytes.subarray(0, 100));
    });
    expect(await shareFile(await createFile()).catch(describeExportError)).toMatch('free storage');
  });

  it('blames the storage when the cached file cannot be written', async () => {
    failMethod(File.prototype, 'write');
    expect(await shareFile(await createFile()).catch(describeExportError)).toMatch('free storage');
  });
});

describe('picking', () => {
  async function stageBackup() {
    return stagePickedFile((await createFile()).bytes);
  }

  async function pickDataset() {
    return (await pickBackup(backupFiles)).dataset;
  }

  it('reads the picked backup', async () => {
    await stageBackup();
    expect(await pickDataset()).toEqual(createPopulatedDataset());
  });

  it('resolves to null when the user cancels', async () => {
    nativeModule.pickFileAsync.mockRejectedValueOnce(CANCELLATION);
    expect(await pickBackup(backupFiles)).toBeNull();
  });

  it('does not take a failure of the picker for a cancellation', async () => {
    nativeModule.pickFileAsync.mockRejectedValueOnce(new Error('no activity found'));
    expect(await pickDataset().catch(describeBackupError)).toMatch('file picker didn’t work');
  });

  it('reports a file that cannot be read', async () => {
    await stageBackup();
    failMethod(File.prototype, 'text');
    expect(await pickDataset().catch(describeBackupError)).toMatch('The file couldn’t be read');
  });

  it('refuses another file without reading it whole', async () => {
    stagePickedFile('date,minutes\n');
    failMethod(File.prototype, 'text');
    failMethod(File.prototype, 'bytes');
    expect(await pickDataset().catch(describeBackupError)).toMatch('isn’t an Unsnag backup');
  });

  it('reads a backup on which no handle can be opened', async () => {
    await stageBackup();
    failMethod(File.prototype, 'open');
    expect(await pickDataset()).toEqual(createPopulatedDataset());
  });

  it('reads a backup from a pipe, whose handle has no bytes', async () => {
    await stageBackup();
    replaceMethod(File.prototype, 'open', () => ({
      readBytes: () => new Uint8Array(),
      close() {},
    }));
    expect(await pickDataset()).toEqual(createPopulatedDataset());
  });

  it('deletes the picker’s copy on iOS and never the user’s file on Android', async () => {
    const file = stagePickedFile('not a backup');
    await expect(pickDataset()).rejects.toThrow('notBackup');
    expect(file.exists).toBe(isAndroid);
  });

  it('accepts a backup whose copy cannot be deleted', async () => {
    await stageBackup();
    failMethod(File.prototype, 'delete');
    expect(await pickDataset()).toEqual(createPopulatedDataset());
  });
});

it('has a directory picker on Android only', () => {
  expect(backupFiles.pickDirectory !== undefined).toBe(isAndroid);
});

if (isAndroid) {
  describe('saving to a directory', () => {
    const saveBackup = () => saveToDirectory(backupFiles.pickDirectory, createFile);

    beforeEach(() => nativeModule.pickDirectoryAsync.mockResolvedValue({ uri: documents.uri }));

    it('writes a backup that restores', async () => {
      const { uri } = new File(documents, await saveBackup());
      nativeModule.pickFileAsync.mockResolvedValueOnce({ uri });
      expect((await pickBackup(backupFiles)).dataset).toEqual(createPopulatedDataset());
    });

    it('resolves to null when the user cancels', async () => {
      nativeModule.pickDirectoryAsync.mockRejectedValueOnce(CANCELLATION);
      expect(await saveBackup()).toBeNull();
    });

    it('reports a failure of the picker', async () => {
      nativeModule.pickDirectoryAsync.mockRejectedValueOnce(new Error('no activity found'));
      expect(await saveBackup().catch(describeExportError)).toMatch('file picker didn’t work');
    });

    it('leaves no partial file when the write fails', async () => {
      failMethod(File.prototype, 'write');
      expect(await saveBackup().catch(describeExportError)).toMatch('pick another folder');
      expect(documents.list()).toEqual([]);
    });
  });
}
