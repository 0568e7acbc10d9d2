import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/design/IconButton';
import { goBack } from '@/design/navigation';
import { ContentColumn } from '@/design/Screen';
import { Text } from '@/design/Text';
import { BRAND_GRADIENT, spacing } from '@/design/tokens';
import { useMessages } from '@/i18n';

export function UpgradeHeader({ subtitle }: { subtitle: string }): ReactElement {
  const messages = useMessages();
  const isFocused = useIsFocused();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.md);
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop }}
    >
      {isFocused && <StatusBar style="light" />}
      <ContentColumn>
        <View style={styles.close}>
          <IconButton glyph={XIcon} color="onBrand" label={messages.common.close} onPress={goBack} />
        </View>
        <Text variant="screenTitle" role="heading" color="onBrand">
          {messages.upgrade.title}
        </Text>
        <Text color="onBrand" style={styles.subtitle}>
          {subtitle}
        </Text>
      </ContentColumn>
    </LinearGradient>
  );
}

const styles = StyleSheet.create((theme) => ({
  close: { alignSelf: 'flex-start', marginLeft: -11, marginBottom: theme.spacing.xs },
  subtitle: { marginTop: 2, marginBottom: theme.spacing.xxl },
}));
