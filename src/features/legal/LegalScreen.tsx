import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/design/Card';
import { NavigationBar } from '@/design/NavigationBar';
import { Screen, ScrollColumn } from '@/design/Screen';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useMessages } from '@/i18n';

type LegalDocument = 'terms' | 'privacy';

export function openLegalDocument(document: LegalDocument): void {
  router.navigate({ pathname: '/legal/[document]', params: { document } });
}

export function LegalScreen(): ReactElement {
  const { document } = useLocalSearchParams<{ document: LegalDocument }>();
  const { terms, privacy } = useMessages().legal;
  const { title, sections } = document === 'terms' ? terms : privacy;
  return (
    <Screen>
      <NavigationBar title={title} />
      <ScrollColumn bottomPadding={useSafeAreaInsets().bottom + spacing.lg}>
        <Card style={styles.card}>
          {sections.map(({ heading, text }) => (
            <View key={heading} style={styles.section}>
              <Text variant="title" role="heading">
                {heading}
              </Text>
              <Text color="onSurfaceMuted">{text}</Text>
            </View>
          ))}
        </Card>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: theme.spacing.xl, gap: theme.spacing.xl },
  section: { gap: theme.spacing.xs },
}));
