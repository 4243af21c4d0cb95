import { createFakeNetwork } from '../dev/fakes/createFakeNetwork';
import { startRetryingTask } from './startRetryingTask';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(console, 'warn').mockReturnValue();
});
afterEach(() => vi.useRealTimers());

test('does not run while offline', () => {
  const task = vi.fn();

  startRetryingTask(createFakeNetwork(false), task).requestRun();

  expect(task).not.toHaveBeenCalled();
});

test('runs on reconnection', () => {
  const network = createFakeNetwork(false);
  const task = vi.fn();
  startRetryingTask(network, task);

  network.setOnline(true);

  expect(task).toHaveBeenCalledOnce();
});

test.each([
  { jitter: 0, expectedTimes: [0, 2000, 6000, 14_000] },
  { jitter: 1, expectedTimes: [0, 1000, 3000, 7000] },
])(
  'doubles the delay after each failure, with jitter $jitter',
  async ({ jitter, expectedTimes }) => {
    vi.spyOn(Math, 'random').mockReturnValue(jitter);
    const runTimes = [];
    startRetryingTask(createFakeNetwork(), async () => {
      runTimes.push(Date.now());
      throw new Error('Server down');
    });

    await vi.advanceTimersByTimeAsync(14_000);

    expect(runTimes).toEqual(expectedTimes);
  },
);

test('merges the requests made during a run into one more run', async () => {
  const task = vi.fn(async () => undefined);
  const { requestRun } = startRetryingTask(createFakeNetwork(), task);

  requestRun();
  requestRun();
  await vi.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

test('does not retry after stop', async () => {
  const task = vi.fn().mockRejectedValue(new Error('Server down'));

  startRetryingTask(createFakeNetwork(), task).stop();
  await vi.runAllTimersAsync();

  expect(task).toHaveBeenCalledOnce();
});
