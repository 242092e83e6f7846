import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, type RefObject } from 'react';

/** The enclosing sheet, or null outside one. The ref is empty during the closing animation. */
export const SheetContext = createContext<RefObject<BottomSheetModal | null> | null>(null);
