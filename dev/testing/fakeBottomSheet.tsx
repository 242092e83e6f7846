import libraryMock from '@gorhom/bottom-sheet/mock';
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle } from 'react';

export const { BottomSheetBackdrop, BottomSheetScrollView, BottomSheetTextInput } = libraryMock;
export const BottomSheetModalProvider = PortalProvider;

/** The library's mock renders in place. This renders above the navigator, as a real sheet does. */
export function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present: jest.fn() }), []);
  return <Portal>{children}</Portal>;
}
