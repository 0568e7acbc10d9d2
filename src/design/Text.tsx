import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useMaxFontScale } from './fontScale';
import { typography, type ColorName } from './tokens';

/** Large type grows less than body text, as it does in the system's own apps. */
const MAX_FONT_SIZE = 36;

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
  const maxFontScale = Math.min(useMaxFontScale(), MAX_FONT_SIZE / typography[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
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
