import * as Haptics from 'expo-haptics';
import { logWarning } from './logWarning';

function logHapticError(error: unknown): void {
  logWarning('Playing haptic feedback', error);
}

export function playPressHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logHapticError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHapticError);
}
