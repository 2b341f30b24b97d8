import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useDeviceServices } from '@/device/DeviceServices';
import { usePreference } from '@/hooks/usePreference';
import { darkTheme, lightTheme, ThemeContext } from '@/theme/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { setColorScheme } = useDeviceServices();
  const [preference] = usePreference('theme');
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    setColorScheme(preference);
  }, [preference, setColorScheme]);

  // The native root view shows during rotation and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
