import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { goBack } from '@/design/navigation';
import { NavigationBar } from '@/design/NavigationBar';
import { Notice } from '@/design/Notice';
import { ProgressBar } from '@/design/ProgressBar';
import { Screen, ScreenFooter, ScrollColumn } from '@/design/Screen';
import { Text } from '@/design/Text';
import { showToast } from '@/design/toast';
import { useMessages } from '@/i18n';
import { BatchItemCard } from './BatchItemCard';
import type { BatchItem } from './batchQueue';
import { useBatchItems, useBatchQueue } from './BatchQueueProvider';
import { summarizeBatch } from './summarizeBatch';

function BatchContent({ items }: { items: BatchItem[] }): ReactElement {
  const { batch: messages, history } = useMessages();
  const queue = useBatchQueue();
  const { finishedCount, failedCount, isRunning } = summarizeBatch(items);
  const progress = messages.progress(finishedCount, items.length);

  function closeBatch(): void {
    goBack();
    queue.clear().catch(() => showToast('error', history.deleteFailed));
  }

  return (
    <>
      <ScrollColumn>
        <View style={styles.cards}>
          <Card style={styles.summary}>
            <View style={styles.summaryLine}>
              <Text variant="title" aria-live="polite">
                {progress}
              </Text>
              {failedCount > 0 && (
                <Text variant="meta" color="onSurfaceMuted">
                  {messages.failedCount(failedCount)}
                </Text>
              )}
            </View>
            <ProgressBar fraction={finishedCount / items.length} label={progress} />
          </Card>
          {items.some(({ errorCode }) => errorCode === 'INTERRUPTED') && (
            <Notice icon={InfoIcon} message={messages.pickAgain} />
          )}
          {items.map((item) => (
            <BatchItemCard key={item.id} item={item} />
          ))}
        </View>
      </ScrollColumn>
      <ScreenFooter>
        {isRunning ? (
          <Button variant="secondary" label={messages.cancelAll} onPress={() => queue.cancelAll()} />
        ) : (
          <Button label={messages.done} onPress={closeBatch} />
        )}
      </ScreenFooter>
    </>
  );
}

export function BatchScreen(): ReactElement {
  const messages = useMessages();
  const items = useBatchItems();
  return (
    <Screen>
      <NavigationBar title={messages.batch.title} />
      {items.length > 0 ? (
        <BatchContent items={items} />
      ) : (
        <ScrollingEmptyState
          icon={StackIcon}
          title={messages.batch.emptyTitle}
          message={messages.batch.emptyMessage}
          action={{ label: messages.history.emptyAction, onPress: goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  cards: { gap: theme.spacing.sm, paddingTop: theme.spacing.xs },
  summary: { padding: theme.spacing.lg, gap: 10, marginBottom: theme.spacing.sm },
  summaryLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
}));
