import { reportHandledError } from '@/services/reportHandledError';

it('logs the operation and its cause to the console', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const cause = new Error('disk I/O error');
  reportHandledError('write', cause);
  expect(consoleError).toHaveBeenCalledWith('write failed:', cause);
});
