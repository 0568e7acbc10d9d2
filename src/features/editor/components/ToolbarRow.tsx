import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A `ScrollView` has `flexGrow: 1` by default, with which Yoga can give it all the free height. */
const SCROLL_STYLE = { flexGrow: 0 } as const;
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'center' } as const;

/** Spreads its buttons over the width, and scrolls where they do not fit. Taps leave the keyboard open. */
export function ToolbarRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={SCROLL_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      <View role="toolbar" aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexGrow: 1,
    maxWidth: theme.sizes.contentWidth,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: runtime.screen.width < 375 ? 6 : 11,
  },
}));
