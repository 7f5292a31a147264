import { QueryClientProvider } from '@tanstack/react-query';
import {
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { FormatOptionsContext, usePhoneFormatOptions } from '@/lib/format/useFormatter';
import { i18n } from '@/lib/i18n/i18n';
import { useRuntime } from '@/lib/runtime/appRuntime';
import { useSettings } from '@/lib/settings/useSettings';
import { ThemeContext, useResolvedTheme, type Theme } from '@/lib/theme/useTheme';

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  const { primary, background, text, divider, lowText } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, card: background, border: divider, notification: lowText },
  };
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const { queryClient, device } = useRuntime();
  const { appearance } = useSettings();
  const theme = useResolvedTheme();
  const formatOptions = usePhoneFormatOptions();

  useEffect(() => void i18n.changeLanguage(formatOptions.language), [formatOptions.language]);
  useLayoutEffect(() => device.setNativeAppearance(appearance), [device, appearance]);

  return (
    <GestureHandlerRootView style={[layoutStyles.fill, { backgroundColor: theme.colors.background }]}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeContext value={theme}>
            <FormatOptionsContext value={formatOptions}>
              <NavigationThemeProvider value={createNavigationTheme(theme)}>
                <StatusBar style={theme.isDark ? 'light' : 'dark'} />
                {children}
              </NavigationThemeProvider>
            </FormatOptionsContext>
          </ThemeContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
