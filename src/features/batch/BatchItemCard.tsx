import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DocumentCard } from '@/design/DocumentCard';
import { IconButton } from '@/design/IconButton';
import { getFileIcon } from '@/design/sourceIcons';
import { StatusMark } from '@/design/StatusMark';
import { getPlan } from '@/domain/plan';
import { openUpgrade } from '@/features/upgrade/openUpgrade';
import { useMessages, type Messages } from '@/i18n';
import { useServices } from '@/services/services';
import type { ExtractionSummary } from '@/storage/fileFormats';
import { useStorage } from '@/storage/storage';
import type { BatchItem } from './batchQueue';
import { useBatchQueue } from './BatchQueueProvider';

function describeItem(item: BatchItem, summary: ExtractionSummary | undefined, messages: Messages): string {
  const { batch, common, errors } = messages;
  switch (item.status) {
    case 'queued':
      return batch.status.queued;
    case 'running':
      return item.progress
        ? batch.runningPage(item.progress.pageNumber, item.progress.pageCount)
        : batch.status.running;
    case 'done':
      return summary ? `${batch.status.done} · ${common.pageCount(summary.pageCount)}` : batch.deleted;
    case 'cancelled':
      return errors.CANCELLED.title;
    case 'failed':
      if (item.errorCode === 'BAD_PASSWORD' && item.password === undefined) return batch.needsPassword;
      return errors[item.errorCode ?? 'CORRUPT'].title;
  }
}

export function BatchItemCard({ item }: { item: BatchItem }): ReactElement {
  const { id, sourceName, status } = item;
  const messages = useMessages();
  const queue = useBatchQueue();
  const { clock } = useServices();
  const { entitlement, extractions } = useStorage();
  const summary = useStore(extractions.list, ({ summaries }) =>
    status === 'done' ? summaries.find((other) => other.id === id) : undefined,
  );
  const canRetry = item.file !== undefined && (status === 'failed' || status === 'cancelled');

  function retryItem(): void {
    if (!getPlan(entitlement.get(), clock.getNow()).allowsBatch) openUpgrade('batch');
    else if (item.errorCode === 'BAD_PASSWORD')
      router.navigate({ pathname: '/batch-password', params: { id } });
    else queue.retry(id);
  }

  return (
    <DocumentCard
      icon={getFileIcon(sourceName)}
      title={sourceName}
      subtitle={describeItem(item, summary, messages)}
      subtitleColor={status === 'failed' ? 'error' : 'onSurfaceMuted'}
      trailing={
        <>
          {canRetry && (
            <IconButton
              glyph={ArrowClockwiseIcon}
              label={messages.batch.retryItem(sourceName)}
              onPress={retryItem}
              isFilled
            />
          )}
          <StatusMark status={status} />
        </>
      }
      onPress={summary && (() => router.navigate({ pathname: '/editor/[id]', params: { id } }))}
    />
  );
}
