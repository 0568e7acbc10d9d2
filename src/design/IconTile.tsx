import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconGlyph } from './Icon';
import { TONES, type Tone } from './tokens';

const TILE_SIZES = {
  small: { side: 34, icon: 20, radius: 10 },
  medium: { side: 44, icon: 22, radius: 12 },
  large: { side: 64, icon: 30, radius: 18 },
} as const;

type TileSize = keyof typeof TILE_SIZES;

interface IconTileProps {
  glyph: IconGlyph;
  size?: TileSize;
  tone?: Tone;
}

export function IconTile({ glyph, size = 'medium', tone = 'accent' }: IconTileProps): ReactElement {
  return (
    <View aria-hidden style={styles.tile(size, tone)}>
      <Icon glyph={glyph} size={TILE_SIZES[size].icon} color={TONES[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size: TileSize, tone: Tone) => ({
    width: TILE_SIZES[size].side,
    height: TILE_SIZES[size].side,
    borderRadius: TILE_SIZES[size].radius,
    backgroundColor: theme.colors[TONES[tone].container],
    alignItems: 'center',
    justifyContent: 'center',
  }),
}));
