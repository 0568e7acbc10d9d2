import type { ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { useMessages } from '@/i18n';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const messages = useMessages();
  return (
    <View style={styles.screen}>
      <ScrollingEmptyState
        icon={WarningCircleIcon}
        tone="error"
        title={messages.startup.crashTitle}
        message={messages.startup.crashMessage}
        action={{ label: messages.common.retry, onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
}));
