import { StyleSheet } from 'react-native-unistyles';
import { darkColors, lightColors, radius, shadows, sizes, spacing, typography } from './tokens';

const sharedTokens = { spacing, radius, sizes, shadows, typography };

const themes = {
  light: { ...sharedTokens, colors: lightColors, isDark: false },
  dark: { ...sharedTokens, colors: darkColors, isDark: true },
};

type Themes = typeof themes;

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Themes['light'];
    dark: Themes['dark'];
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
