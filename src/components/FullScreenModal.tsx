import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from './ToastHost';

/** Open while mounted. On Android a modal is its own window, which needs its own gesture root. */
export function FullScreenModal({
  onClose,
  children,
}: PropsWithChildren<{ onClose(): void }>): ReactNode {
  // A link can push a screen while the modal is open.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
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
