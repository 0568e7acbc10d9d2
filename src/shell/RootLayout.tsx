import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';
import { ToastHost } from '@/design/toast';
import { StorageProvider } from './StorageProvider';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function Routes(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="export/[id]" options={SHEET_OPTIONS} />
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  const { theme } = useUnistyles();
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider
          value={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } }}
        >
          <StatusBar style="auto" />
          <StorageProvider>
            <Routes />
          </StorageProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
