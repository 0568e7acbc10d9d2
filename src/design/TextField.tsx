import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useMaxFontScale } from './fontScale';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** The field sits on the screen's background, not on a card or sheet. */
  isOnBackground?: boolean;
  leading?: ReactElement;
  trailing?: ReactElement;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isOnBackground = false,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      {!isLabelHidden && <SectionLabel label={label} />}
      <View style={[styles.field(isOnBackground), isFocused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={theme.colors.onSurfaceMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {!!error && (
        <Text role="alert" variant="meta" color="error" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: (isOnBackground: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: 14,
    paddingRight: theme.spacing.xs,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: isOnBackground ? theme.colors.surface : theme.colors.surfaceMuted,
  }),
  focused: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontSize: theme.typography.body.fontSize,
    color: theme.colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  error: { marginTop: 6, marginLeft: theme.spacing.xs },
}));
