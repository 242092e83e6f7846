import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SheetHost } from '../components/SheetHost';
import { useAppSelector } from '../redux/hooks';
import { BootstrapContext, UserSessionContext, useRuntime } from '../services/contexts';
import { useTheme } from '../theme/useTheme';
import { navigationRef } from './navigationRef';
import { SignedInStack, SignedOutStack } from './stacks';

/** Calls `onReady` each time that a signed-in user's screens become available. */
export function RootNavigator({ onReady }: { onReady(): void }): ReactNode {
  const { sessionManager } = useRuntime();
  const { isDark, colors } = useTheme();
  const bootstrap = useAppSelector((state) => state.cache.bootstrap);

  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {bootstrap ? (
        <UserSessionContext value={sessionManager.currentSession}>
          <BootstrapContext value={bootstrap}>
            <NavigationContainer ref={navigationRef} theme={theme} onReady={onReady}>
              <SheetHost>
                <SignedInStack />
              </SheetHost>
            </NavigationContainer>
          </BootstrapContext>
        </UserSessionContext>
      ) : (
        <NavigationContainer theme={theme}>
          <SignedOutStack />
        </NavigationContainer>
      )}
    </>
  );
}
