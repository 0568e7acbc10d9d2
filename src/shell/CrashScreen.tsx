import type { ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/design/EmptyState';
import { ScrollColumn } from '@/design/Screen';
import { useMessages } from '@/i18n';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const messages = useMessages();
  return (
    <View style={styles.screen}>
      <ScrollColumn>
        <EmptyState
          icon={WarningCircleIcon}
          tone="error"
          title={messages.startup.crashTitle}
          message={messages.startup.crashMessage}
          action={{ label: messages.common.retry, onPress: retry }}
        />
      </ScrollColumn>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
}));
