import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DocumentCard } from '@/design/DocumentCard';
import { Icon } from '@/design/Icon';
import { Spinner } from '@/design/Spinner';
import { useMessages } from '@/i18n';
import { useBatchItems } from './BatchQueueProvider';
import { summarizeBatch } from './summarizeBatch';

/** Leads from Home back to the batch, until the user closes it with Done. */
export function BatchLink(): ReactElement | null {
  const messages = useMessages().batch;
  const items = useBatchItems();
  if (items.length === 0) return null;

  const { finishedCount, failedCount, isRunning } = summarizeBatch(items);
  const progress = messages.progress(finishedCount, items.length);
  return (
    <View style={styles.container}>
      <DocumentCard
        icon={StackIcon}
        title={messages.title}
        subtitle={failedCount > 0 ? `${progress} · ${messages.failedCount(failedCount)}` : progress}
        trailing={isRunning ? <Spinner /> : <Icon glyph={CaretRightIcon} size={16} color="onSurfaceMuted" />}
        onPress={() => router.navigate('/batch')}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ container: { marginTop: theme.spacing.lg } }));
