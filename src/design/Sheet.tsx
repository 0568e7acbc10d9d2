import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { useMessages } from '@/i18n';
import { PinnedRegion } from './fontScale';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';
import { motion, spacing } from './tokens';
import { usePressGuard } from './usePressGuard';

const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 800;
const BOTTOM_ALIGNED = { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' } as const;

interface SheetProps {
  title: string;
  /** The scrolling body. */
  children: ReactNode;
  /** Stays visible under the body and above the keyboard. */
  footer?: ReactNode;
}

/** The content of a `transparentModal` route. */
export function Sheet({ title, children, footer }: SheetProps): ReactElement {
  const messages = useMessages();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isBodyClipped = bodyHeight - viewportHeight >= 1;
  const handleScrimPress = usePressGuard(goBack);
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ flexShrink: 1, transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: motion.normalMs })), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onChange((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(goBack);
      else offset.set(withSpring(0, motion.spring));
    });

  return (
    <GestureHandlerRootView>
      <Pressable aria-hidden focusable={false} onPress={handleScrimPress} style={styles.scrim} />
      <View style={styles.statusBarClearance(insets.top + spacing.sm)} />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={BOTTOM_ALIGNED}>
        <Animated.View style={slideStyle}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={goBack}
            style={styles.sheet(Math.max(isKeyboardVisible ? 0 : insets.bottom, spacing.lg))}
          >
            <GestureDetector gesture={dragGesture}>
              <Animated.View>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <Text variant="sheetTitle" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton glyph={XIcon} label={messages.common.close} onPress={goBack} isFilled />
                </View>
              </Animated.View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_, height) => setBodyHeight(height)}
              style={styles.scroll}
            >
              <View style={styles.body}>{children}</View>
            </ScrollView>
            {footer && (
              <PinnedRegion>
                <View style={[styles.body, styles.footer(isBodyClipped)]}>{footer}</View>
              </PinnedRegion>
            )}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: theme.colors.scrim },
  statusBarClearance: (height: number) => ({ height, pointerEvents: 'none' }),
  sheet: (paddingBottom: number) => ({
    flexShrink: 1,
    width: '100%',
    maxWidth: theme.sizes.contentWidth,
    alignSelf: 'center',
    paddingBottom,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  }),
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: theme.colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.gutter,
    paddingRight: 15,
    paddingVertical: theme.spacing.xs,
  },
  title: { flex: 1 },
  scroll: { flexGrow: 0 },
  body: { paddingHorizontal: theme.spacing.gutter, gap: theme.spacing.lg },
  footer: (hasDivider: boolean) => ({
    paddingTop: theme.spacing.lg,
    borderTopWidth: 1,
    borderColor: hasDivider ? theme.colors.outline : theme.colors.surface,
  }),
}));
