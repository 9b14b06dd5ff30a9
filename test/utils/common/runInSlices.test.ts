import { runInSlices } from '@/utils/common/runInSlices';

function* runUntil(isDone) {
  while (!isDone()) yield;
  return 'result';
}

it('lets other tasks run before it returns the result', async () => {
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true));
  const result = runInSlices(
    runUntil(() => hasTimerFired),
    new AbortController().signal,
  );
  await expect(result).resolves.toBe('result');
});

it('stops when the signal is aborted', async () => {
  const controller = new AbortController();
  const result = runInSlices(
    runUntil(() => false),
    controller.signal,
  );
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
});
