import BackgroundFetch from 'react-native-background-fetch';
import { backgroundTask, registerHeadlessTask } from './backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const { configure, finish, registerHeadlessTask: register } = jest.mocked(BackgroundFetch);

beforeEach(() => finish.mockClear());

describe('a scheduled task', () => {
  it('is finished after it succeeds', async () => {
    await backgroundTask.schedule(360, async () => {});

    await configure.mock.lastCall?.[1]('task-1');

    expect(finish).toHaveBeenCalledWith('task-1');
  });

  it('is finished after it fails', async () => {
    await backgroundTask.schedule(360, () => Promise.reject(new Error('sync failed')));

    await expect(configure.mock.lastCall?.[1]('task-1')).rejects.toThrow('sync failed');

    expect(finish).toHaveBeenCalledWith('task-1');
  });

  it('is finished when its time runs out', async () => {
    await backgroundTask.schedule(360, async () => {});

    configure.mock.lastCall?.[2]?.('task-1');

    expect(finish).toHaveBeenCalledWith('task-1');
  });
});

describe('the headless task', () => {
  it.each([
    { timeout: false, runCount: 1 },
    { timeout: true, runCount: 0 },
  ])(
    'runs $runCount times and is finished when timeout is $timeout',
    async ({ timeout, runCount }) => {
      const task = jest.fn(async () => {});
      registerHeadlessTask(task);

      await register.mock.lastCall?.[0]({ taskId: 'task-1', timeout });

      expect(task).toHaveBeenCalledTimes(runCount);
      expect(finish).toHaveBeenCalledWith('task-1');
    },
  );
});
