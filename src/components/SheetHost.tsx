import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

/** Counts a sheet as open until the returned function is called. */
const SheetRegistrationContext = createContext<(() => () => void) | null>(null);

export function useSheetRegistration(): void {
  const registerSheet = use(SheetRegistrationContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}

/** Shows sheets above `children`, which screen readers cannot reach while a sheet is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);
  const isCovered = openCount > 0;

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={{ flex: 1 }}
      >
        <SheetRegistrationContext value={registerSheet}>{children}</SheetRegistrationContext>
      </View>
    </BottomSheetModalProvider>
  );
}
