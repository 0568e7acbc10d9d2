import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: theme.colors.surfaceMuted },
  fill: (percent: number) => ({
    width: `${percent}%`,
    height: 6,
    borderRadius: 3,
    backgroundColor: theme.colors.accent,
  }),
}));
