import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { backupFiles } from '@/services/platform/backupFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(fileName, text) {
  await backupFiles.shareFile(fileName, new TextEncoder().encode(text));
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares a JSON file with the given content', async () => {
  const file = await shareText('backup.json', '{}');
  expect(await file.text()).toBe('{}');
  expect(shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('keeps only the latest backup in the cache', async () => {
  const earlierFile = await shareText('earlier.json', '{}');
  await shareText('later.json', '{}');
  expect(earlierFile.exists).toBe(false);
});

it('deletes the cached backup on request', async () => {
  const file = await shareText('backup.json', '{}');
  backupFiles.deleteCachedFiles();
  expect(file.exists).toBe(false);
});

it('resolves to null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
  expect(await backupFiles.pickFile()).toBeNull();
});

it("deletes the picker's copy on iOS and never the user's file on Android", async () => {
  const file = await shareText('picked.json', '{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  (await backupFiles.pickFile()).release();
  expect(file.exists).toBe(Platform.OS === 'android');
});
