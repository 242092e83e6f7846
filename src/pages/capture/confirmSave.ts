import type { AppStore } from '../../redux/store';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast, type ToastMessage } from '../../services/showToast';

/** Call only after the outbox write has resolved: "Saved" promises delivery. */
export function confirmSave(store: AppStore, action?: ToastMessage['action']): void {
  const detail = store.getState().device.isConnected ? 'Sending now' : 'Sends when online';
  playSuccessHaptic();
  showToast({ kind: 'success', title: 'Saved', detail, action });
}
