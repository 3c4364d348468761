import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';
const LEAST_MINUTES_BETWEEN = 3 * 60;

/** Asks the system to run `work` now and then while the app is closed. It may never do so. */
export function runInBackground(work) {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES_BETWEEN });
}
