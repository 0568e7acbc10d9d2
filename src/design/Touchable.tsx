import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { motion } from './tokens';
import { usePressGuard } from './usePressGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** The look of the surface that scales while pressed. */
  style?: StyleProp<ViewStyle>;
  /** How the control sits in its parent, such as `flex`. */
  containerStyle?: StyleProp<ViewStyle>;
  /** Fills the height of the row that holds it. In a column, Yoga would give it all the free height. */
  isStretched?: boolean;
  /** Acts on each of several rapid taps, as Undo does. Other controls take them as one. */
  isRepeatable?: boolean;
  children: ReactNode;
}

/** The base of every control: it scales while pressed and gives a light haptic. */
export function Touchable({
  onPress,
  style,
  containerStyle,
  isStretched = false,
  isRepeatable,
  children,
  ...props
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const flexGrow = isStretched ? 1 : 0;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const handlePress = usePressGuard(() => {
    // Haptics are decoration, so a phone without them is not an error.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
    onPress();
  }, isRepeatable);

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={containerStyle}
      {...props}
    >
      {({ pressed }) => (
        <Animated.View style={[{ flexGrow }, scaleStyle]}>
          <View style={[isStretched && styles.stretched, style, pressed && styles.pressed]}>{children}</View>
        </Animated.View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  pressed: { opacity: 0.85 },
});
