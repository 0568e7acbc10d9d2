import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import type { ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  glyph: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a small icon on a muted disc. */
  isFilled?: boolean;
  /** Set for a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  glyph,
  label,
  onPress,
  color = 'onSurface',
  isFilled = false,
  isActive,
  isDisabled = false,
  isRepeatable = isActive !== undefined,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isActive && styles.active, isDisabled && styles.disabled]}
    >
      {isFilled ? (
        <View style={styles.disc}>
          <Icon glyph={glyph} size={16} color="onSurfaceMuted" weight="bold" />
        </View>
      ) : (
        <Icon
          glyph={glyph}
          color={isActive ? 'onAccentContainer' : color}
          weight={isActive ? 'bold' : 'regular'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    borderRadius: theme.radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: theme.colors.accentContainer },
  disabled: { opacity: 0.35 },
  disc: {
    width: 34,
    height: 34,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
