import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFontScale } from './fontScale';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tokens';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
  isLarge?: boolean;
}

export function Chip({ label, tone = 'neutral', icon, isLarge = false }: ChipProps): ReactElement {
  const color = TONES[tone].content;
  const iconSize = (isLarge ? 16 : 12) * useFontScale();
  return (
    <View style={[styles.chip(tone), isLarge && styles.large]}>
      {icon && <Icon glyph={icon} size={iconSize} color={color} weight="bold" />}
      <Text variant={isLarge ? 'metaStrong' : 'caption'} color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors[TONES[tone].container],
  }),
  large: { paddingHorizontal: theme.spacing.md, paddingVertical: 6 },
}));
