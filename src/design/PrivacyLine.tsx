import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFontScale } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';

export function PrivacyLine({
  text,
  isCentered = false,
}: {
  text: string;
  isCentered?: boolean;
}): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={[styles.line, isCentered && styles.centered]}>
      <Icon glyph={ShieldCheckIcon} size={16 * fontScale} color="onSurfaceMuted" />
      <Text variant="meta" color="onSurfaceMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
