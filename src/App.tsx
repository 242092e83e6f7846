import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashFallback } from './components/CrashFallback';
import { ToastHost } from './components/ToastHost';
import { useAppLaunch } from './hooks/useAppLaunch';
import { RootNavigator } from './routes/RootNavigator';
import { useReportLinks } from './routes/useReportLinks';
import { RuntimeContext } from './services/contexts';
import type { Runtime } from './services/runtime';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const isReady = useAppLaunch(runtime);
  // Inside the error boundary, a reset would open the launch link's report again.
  const openWaitingReport = useReportLinks();
  if (!isReady) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashFallback}>
                  <RootNavigator onReady={openWaitingReport} />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </RuntimeContext>
  );
}
