import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen, ScreenScrollView } from './Screen';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState
          icon={Warning2}
          tone="red"
          title="Something went wrong"
          message="Your saved reports and drafts are safe on this phone."
          action={{ label: 'Reopen Floortag', onPress: resetErrorBoundary }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
