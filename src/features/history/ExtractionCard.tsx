import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/design/Chip';
import { DocumentCard } from '@/design/DocumentCard';
import { getSourceIcon } from '@/design/sourceIcons';
import { useLocaleTag, useMessages, type Messages } from '@/i18n';
import type { ExtractionSummary } from '@/storage/fileFormats';
import { formatDate } from './formatDate';

interface ExtractionCardProps {
  summary: ExtractionSummary;
  now: Date;
  excerpt?: ReactElement;
  isDisabled?: boolean;
  /** Offered to screen readers, which cannot swipe the row. */
  onDelete?: () => void;
}

export function getDisplayTitle({ title }: ExtractionSummary, messages: Messages): string {
  return title.trim() || messages.common.untitled;
}

function FormatChip({ formatName }: { formatName: string }): ReactElement {
  return (
    <View aria-label={useMessages().history.lastExport(formatName)}>
      <Chip label={formatName} />
    </View>
  );
}

export function ExtractionCard({
  summary,
  now,
  excerpt,
  isDisabled,
  onDelete,
}: ExtractionCardProps): ReactElement {
  const messages = useMessages();
  const { common } = messages;
  const date = formatDate(new Date(summary.createdAt), now, useLocaleTag(), common);
  const formatName = summary.lastExportFormat?.toUpperCase();
  return (
    <DocumentCard
      icon={getSourceIcon(summary.sourceType, summary.sourceName)}
      title={getDisplayTitle(summary, messages)}
      subtitle={`${date} · ${common.pageCount(summary.pageCount)}`}
      detail={excerpt}
      disabled={isDisabled}
      trailing={formatName ? <FormatChip formatName={formatName} /> : undefined}
      onPress={() => router.navigate({ pathname: '/editor/[id]', params: { id: summary.id } })}
      accessibilityActions={onDelete && [{ name: 'delete', label: common.delete }]}
      onAccessibilityAction={onDelete}
    />
  );
}
