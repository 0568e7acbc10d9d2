import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from './tokens';

export type IconGlyph = PhosphorIcon;

const FIXED_SIZE = { flexShrink: 0 };

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
}

export function Icon({ glyph: Glyph, size = 22, color = 'onSurface', weight }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return <Glyph size={size} color={theme.colors[color]} weight={weight} style={FIXED_SIZE} />;
}
