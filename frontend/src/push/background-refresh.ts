import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-notifications';
/** The system takes this as the least that it waits. */
const INTERVAL_MINUTES = 30;

/** Call it as the bundle loads: the system starts the task without drawing any screen. */
export function refreshInBackground(
  refresh: () => Promise<void>,
): Promise<void> {
  defineTask(TASK_NAME, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
