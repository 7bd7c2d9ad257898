import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const NAME = 'send-pending-changes';
const MINUTES = 15;

/** Must run as the bundle loads, since the system may start the app for this task alone. */
export function defineBackgroundTask(task: () => Promise<boolean>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(NAME, async () => ((await task()) ? Success : Failed));
}

export async function scheduleBackgroundTask(): Promise<void> {
  await BackgroundTask.registerTaskAsync(NAME, { minimumInterval: MINUTES });
}
