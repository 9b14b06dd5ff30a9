import { loadPreferences } from '@/services/preferences';
import { reportHandledError } from '@/services/reportHandledError';

jest.mock('@/services/reportHandledError');

const DEFAULTS = {
  theme: 'system',
  problemsSort: 'time',
  showSolved: false,
  analyticsPeriod: '30d',
};

function createStorage(value) {
  return { getItem: async (key) => (key === 'unsnag.preferences' ? value : null) };
}

it('reads the version 1 format', async () => {
  const value =
    '{"theme":"dark","problemsSort":"recent","showSolved":true,"analyticsPeriod":"12m"}';
  expect(await loadPreferences(createStorage(value))).toEqual(JSON.parse(value));
});

it.each([null, '', '{"theme":', 'null', '[]', '7'])(
  'returns the defaults for %j',
  async (value) => {
    expect(await loadPreferences(createStorage(value))).toEqual(DEFAULTS);
  },
);

it('replaces an invalid field without touching the others', async () => {
  const storage = createStorage('{"theme":"dark","problemsSort":42}');
  expect(await loadPreferences(storage)).toEqual({ ...DEFAULTS, theme: 'dark' });
});

it('returns the defaults when the storage fails', async () => {
  expect(await loadPreferences({ getItem: () => Promise.reject(new Error('I/O error')) })).toEqual(
    DEFAULTS,
  );
});

it('reports a failure to read the storage', async () => {
  const error = new Error('permission denied');
  await loadPreferences({ getItem: () => Promise.reject(error) });
  expect(reportHandledError).toHaveBeenCalledWith('loadPreferences', error);
});
