import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { joinParts } from '../domain/text';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 6000;

export interface ToastMessage {
  kind: 'success' | 'warning' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function showToast(message: ToastMessage): void {
  AccessibilityInfo.announceForAccessibility(joinParts(message.title, message.detail));
  Toast.show({
    type: 'message',
    props: message,
    visibilityTime: message.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
