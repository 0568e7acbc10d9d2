import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useHasLargeText } from './fontScale';
import { Icon, type IconGlyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import type { ColorName } from './tokens';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'onSurface',
  danger: 'onAccent',
  text: 'onAccentContainer',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconGlyph;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  containerStyle,
}: ButtonProps): ReactElement {
  const color = CONTENT_COLORS[variant];
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      containerStyle={containerStyle}
      style={[styles.button, styles[variant], isCompact && styles.compact, isDisabled && styles.disabled]}
    >
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && !hasLargeText && <Icon glyph={icon} size={20} color={color} />}
        <Text variant="bodyStrong" color={color} isCentered style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy && (
        <View style={styles.spinner}>
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minHeight: theme.sizes.button,
    minWidth: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.card,
    justifyContent: 'center',
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: theme.spacing.sm },
  // The label keeps its space under the spinner, so that the button keeps its size.
  invisible: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, justifyContent: 'center' },
  primary: { backgroundColor: theme.colors.accent, boxShadow: theme.shadows.accent },
  secondary: { backgroundColor: theme.colors.surface, borderWidth: 1, borderColor: theme.colors.outline },
  danger: { backgroundColor: theme.colors.error },
  text: { minHeight: theme.sizes.touchTarget },
  compact: {
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.input,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
