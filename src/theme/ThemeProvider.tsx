import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import { DARK_THEME, LIGHT_THEME } from './themes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useAppSelector((state) => state.device.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}
