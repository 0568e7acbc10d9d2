import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { PinnedRegion } from './fontScale';
import { spacing } from './tokens';

const FILL = { flex: 1 } as const;

/** The background of a screen. It keeps its content below the status bar and above the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.screen(Math.max(top, spacing.md), left, right)}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={FILL}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A readable column inside the screen's gutters. */
export function ContentColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.column}>{children}</View>;
}

interface ScrollColumnProps {
  children: ReactNode;
  bottomPadding?: number;
}

/** A `ContentColumn` that fills the remaining height, and scrolls. */
export function ScrollColumn({ children, bottomPadding = spacing.lg }: ScrollColumnProps): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <View style={[styles.column, styles.scrollContent(bottomPadding)]}>{children}</View>
    </ScrollView>
  );
}

/** The actions at the bottom of a screen, clear of the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <PinnedRegion>
      <View style={[styles.column, styles.footer(Math.max(bottom, spacing.lg))]}>{children}</View>
    </PinnedRegion>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number, paddingLeft: number, paddingRight: number) => ({
    flex: 1,
    paddingTop,
    paddingLeft,
    paddingRight,
    backgroundColor: theme.colors.background,
  }),
  column: {
    width: '100%',
    maxWidth: theme.sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: theme.spacing.gutter,
  },
  scrollContent: (paddingBottom: number) => ({ flexGrow: 1, paddingBottom }),
  footer: (paddingBottom: number) => ({ paddingTop: theme.spacing.md, paddingBottom, gap: theme.spacing.sm }),
}));
