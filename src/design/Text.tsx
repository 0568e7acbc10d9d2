import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName, typography } from './tokens';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.text(variant, color), isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
  }),
  centered: { textAlign: 'center' },
}));
