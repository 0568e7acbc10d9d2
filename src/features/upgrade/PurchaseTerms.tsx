import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/design/Text';
import { TextLink } from '@/design/TextLink';
import { openLegalDocument } from '@/features/legal/LegalScreen';
import { useMessages } from '@/i18n';

/** The renewal terms and the links that the stores require beside a subscription. */
export function PurchaseTerms({ onRestore }: { onRestore: () => void }): ReactElement {
  const { upgrade: messages, legal } = useMessages();
  return (
    <View>
      <Text variant="meta" color="onSurfaceMuted" isCentered>
        {messages.renewal}
      </Text>
      <View style={styles.links}>
        <TextLink label={messages.restore} onPress={onRestore} />
        <TextLink
          label={legal.terms.title}
          color="onSurfaceMuted"
          onPress={() => openLegalDocument('terms')}
        />
        <TextLink
          label={legal.privacy.title}
          color="onSurfaceMuted"
          onPress={() => openLegalDocument('privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.spacing.lg,
    marginBottom: -theme.spacing.sm,
  },
}));
