import { AppError } from '@glowsmith/engine/errors/AppError';

import { IDLE_TIMEOUT_MILLISECONDS, WorkerTaskQueue } from './WorkerTaskQueue';

/** `sendRequest` stands in for the page. Without it the page never finishes loading. */
function createQueue(sendRequest?) {
  const pageLoads = [];
  const queue = new WorkerTaskQueue((load) => {
    pageLoads.push(load);
    if (sendRequest) load?.resolve({ sendRequest });
  });
  const runTask = (signal?) =>
    queue.runTask('computeWaveform', { bytes: new Uint8Array(1), barCount: 1 }, signal);
  return { runTask, listMountStates: () => pageLoads.map((load) => load !== null) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('consecutive tasks share one page, which is unmounted after the idle timeout', async () => {
  const { runTask, listMountStates } = createQueue(async () => [1]);
  await Promise.all([runTask(), runTask()]);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MILLISECONDS);
  expect(listMountStates()).toEqual([true, false]);
});

test('an abort cancels the task and unmounts its page', async () => {
  const { runTask, listMountStates } = createQueue();
  const controller = new AbortController();
  const result = runTask(controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(listMountStates()).toEqual([true, false]);
});

test('a crash fails its own task and not the next one', async () => {
  const { runTask } = createQueue(
    jest.fn().mockRejectedValueOnce(new AppError('page.crashed')).mockResolvedValue([1]),
  );
  const results = await Promise.allSettled([runTask(), runTask()]);
  expect(results).toMatchObject([{ reason: { code: 'assets.workerStopped' } }, { value: [1] }]);
});
