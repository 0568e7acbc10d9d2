import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';
import { ToastHost } from '@/design/toast';
import { BatchQueueProvider } from '@/features/batch/BatchQueueProvider';
import { useCaptureRecovery } from '@/features/camera/useCaptureRecovery';
import { useIncomingShares } from '@/features/share/useIncomingShares';
import { useEntitlementRefresh } from '@/features/upgrade/useEntitlementRefresh';
import { FULL_SCREEN_MODAL_ROUTES, SHEET_ROUTES, useModalDismissal } from './modalRoutes';
import { StorageProvider } from './StorageProvider';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function Routes(): ReactElement {
  useEntitlementRefresh();
  useIncomingShares(useModalDismissal());
  useCaptureRecovery();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {SHEET_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
      ))}
      {FULL_SCREEN_MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ presentation: 'fullScreenModal' }} />
      ))}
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
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          <StorageProvider>
            <BatchQueueProvider>
              <Routes />
            </BatchQueueProvider>
          </StorageProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
