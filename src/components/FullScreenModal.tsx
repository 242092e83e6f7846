import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from './ToastHost';

/** Open while mounted. On Android a modal is its own window, which needs its own gesture root. */
export function FullScreenModal({
  onClose,
  children,
}: PropsWithChildren<{ onClose(): void }>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
