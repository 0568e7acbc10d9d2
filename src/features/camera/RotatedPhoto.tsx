import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '@/domain/size';
import type { CapturedPage } from './savedPages';
import { turnSize } from './cropGeometry';

/** The photo of `page` as the user has rotated it, filling `size`. */
export function RotatedPhoto({ page, size }: { page: CapturedPage; size: Size }): ReactElement {
  const transform = [{ rotate: `${page.quarterTurns * 90}deg` }];
  return (
    <View style={{ ...size, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' }}>
      <Image
        source={page.photo.uri}
        accessibilityLabel=""
        cachePolicy="memory"
        style={{ position: 'absolute', ...turnSize(size, page.quarterTurns), transform }}
      />
    </View>
  );
}
