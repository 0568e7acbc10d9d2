import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

const PAGE_HEIGHT = 176;
const SWEEP_MARGIN = 14;
const SWEEP_DURATION_MS = 1600;
/** The width of each line of each paragraph, in percent. */
const PARAGRAPHS = [
  [100, 100, 100, 55],
  [100, 100, 100, 55],
  [100, 100, 100],
];

/** A drawing of a page with a sweeping line. It shows activity; the progress bar shows progress. */
export function PagePreview(): ReactElement {
  const lineOffset = useSharedValue(SWEEP_MARGIN);
  const lineStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    top: 0,
    left: -8,
    right: -8,
    transform: [{ translateY: lineOffset.get() }],
  }));

  useEffect(() => {
    const timing = { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    lineOffset.set(withRepeat(withTiming(PAGE_HEIGHT - SWEEP_MARGIN, timing), -1, true));
  }, [lineOffset]);

  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.heading} />
      {PARAGRAPHS.map((lineWidths, paragraphIndex) => (
        <View key={paragraphIndex} style={styles.paragraph}>
          {lineWidths.map((width, lineIndex) => (
            <View key={lineIndex} style={styles.textLine(width)} />
          ))}
        </View>
      ))}
      <Animated.View style={lineStyle}>
        <View style={styles.sweepLine} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: {
    alignSelf: 'center',
    width: 136,
    height: PAGE_HEIGHT,
    padding: theme.spacing.lg,
    justifyContent: 'space-between',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.isDark ? theme.colors.surfaceMuted : theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  heading: {
    width: '60%',
    height: 7,
    borderRadius: 4,
    opacity: 0.7,
    backgroundColor: theme.colors.onSurfaceMuted,
  },
  paragraph: { gap: 5 },
  textLine: (width: number) => ({
    width: `${width}%`,
    height: 4,
    borderRadius: 2,
    opacity: 0.28,
    backgroundColor: theme.colors.onSurfaceMuted,
  }),
  sweepLine: { height: 3, borderRadius: 2, backgroundColor: theme.colors.success },
}));
