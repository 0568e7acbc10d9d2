import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from '@/design/Icon';
import { Text } from '@/design/Text';
import { TONES, type Tone } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';

/** The pill is drawn this far inside its touch target. */
const VERTICAL_INSET = 7;

interface PillButtonProps {
  label: string;
  /** For a `label` that relies on its icon. */
  accessibilityLabel?: string;
  icon?: IconGlyph;
  /** Shows only `icon`. */
  isLabelHidden?: boolean;
  tone?: Tone;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
}

/** A small labelled button inside a full-size touch target. */
export function PillButton({
  label,
  accessibilityLabel = label,
  icon,
  isLabelHidden = false,
  tone = 'neutral',
  isDisabled = false,
  isRepeatable,
  onPress,
}: PillButtonProps): ReactElement {
  const color = tone === 'accent' ? TONES.accent.content : 'onSurface';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      containerStyle={styles.target}
      style={[styles.pill(tone), isDisabled && styles.disabled]}
    >
      {icon && <Icon glyph={icon} size={15} color={color} weight="bold" />}
      {!isLabelHidden && (
        <Text variant="metaStrong" color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minWidth: theme.sizes.touchTarget, paddingVertical: VERTICAL_INSET },
  pill: (tone: Tone) => ({
    minHeight: theme.sizes.touchTarget - 2 * VERTICAL_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors[TONES[tone].container],
  }),
  disabled: { opacity: 0.45 },
}));
