import type {BackgroundTasks} from '../../src/services/platform';

let scheduledTask: (() => Promise<void>) | null = null;

export const backgroundTasks: BackgroundTasks = {
  async scheduleTask(task) {
    scheduledTask = task;
  },
};

/** A browser has no background scheduler, so the task runs only on request. */
export async function runBackgroundTask(): Promise<void> {
  if (!scheduledTask) {
    throw new Error('backgroundTasks.scheduleTask has not been called');
  }
  await scheduledTask();
}
