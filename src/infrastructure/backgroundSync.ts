import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logWarning } from '../services/logWarning';

/** The operating system stores the registration under this name, so it must not change. */
const TASK_NAME = 'floortag-outbox-sync';
/** The shortest interval that Android accepts. Both systems may run the task less often. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Call while the bundle loads: a background launch mounts no component, and looks for the task's
 * definition at once. Never rejects, because nothing depends on the task.
 */
export async function registerBackgroundSync(syncOutbox: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await syncOutbox();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logWarning('Syncing in the background', error);
      return BackgroundTaskResult.Failed;
    }
  });
  try {
    if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
      await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    }
  } catch (error) {
    logWarning('Registering the background task', error);
  }
}
