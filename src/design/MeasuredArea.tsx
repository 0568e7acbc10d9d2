import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Size } from '@/domain/size';

/** Fills the remaining space, and centres what `children` renders for that size. */
export function MeasuredArea({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && size.width > 0 && <View style={styles.content}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the content cannot change the measured size.
  content: { position: 'absolute' },
});
