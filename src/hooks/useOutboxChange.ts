import { logWarning } from '../services/logWarning';
import { showToast } from '../services/showToast';
import { useAsyncAction } from './useAsyncAction';

export const STORAGE_FAILURE_MESSAGE =
  'This phone could not store it. Free some space and try again.';

/** Runs an outbox write and what follows it, and tells the user when the write fails. */
export function useOutboxChange(
  saveChange: () => Promise<void>,
): [runChange: () => Promise<void>, isSaving: boolean] {
  return useAsyncAction(async () => {
    try {
      await saveChange();
    } catch (error) {
      logWarning('Writing to the outbox', error);
      showToast({ kind: 'error', title: 'Not saved', detail: STORAGE_FAILURE_MESSAGE });
    }
  });
}
