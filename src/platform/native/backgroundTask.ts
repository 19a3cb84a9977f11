import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTask } from '../background';

/** The system gives less background time to an app that does not finish a task. */
async function runAndFinishTask(taskId: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundTask: BackgroundTask = {
  async schedule(intervalMinutes, task) {
    // The system cannot express "Wi-Fi or charging", so `task` decides that itself.
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: intervalMinutes,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runAndFinishTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** Android calls `task`, in place of the scheduled one, while the app is not running. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runAndFinishTask(taskId, task);
    }
  });
}
