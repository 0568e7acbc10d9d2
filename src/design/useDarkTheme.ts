import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';

/**
 * Switches the app to the dark theme while `isEnabled` and the screen is focused.
 * A `ScopedTheme` would not reach the components that mount later.
 */
export function useDarkTheme(isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      UnistylesRuntime.setAdaptiveThemes(false);
      UnistylesRuntime.setTheme('dark');
      return () => UnistylesRuntime.setAdaptiveThemes(true);
    }, [isEnabled]),
  );
}
