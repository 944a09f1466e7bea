import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTasks} from '../system';

// The shortest interval that either platform allows.
const MINIMUM_INTERVAL_MINUTES = 15;

/** The system gives less background time to an app that leaves a task unfinished. */
async function runTask(taskId: string, task: () => Promise<void>): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundTasks: BackgroundTasks = {
  async scheduleTask(task) {
    // `configure` rejects when the user or a device policy has turned background refresh off.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** Registers the task that Android runs in place of the scheduled one when no activity exists. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout: hasTimedOut}) => {
    if (hasTimedOut) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}
