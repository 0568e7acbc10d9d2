import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useHasLargeText } from '@/design/fontScale';
import { Text } from '@/design/Text';
import type { ExtractionSummary } from '@/storage/fileFormats';
import { createExcerpt, type Excerpt } from './excerpt';
import type { HistorySearch } from './historySearch';

/** Keeps the row's height while the excerpt loads. */
const NO_BREAK_SPACE = '\u00a0';

interface SearchExcerptProps {
  search: HistorySearch;
  summary: ExtractionSummary;
  terms: string[];
}

/** The matching passage of one row. Only the rows on screen read their body for it. */
export function SearchExcerpt({ search, summary, terms }: SearchExcerptProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [excerpt, setExcerpt] = useState<Excerpt | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void search.findExcerpt(summary.id, terms, controller.signal).then((bodyExcerpt) => {
      if (!controller.signal.aborted) setExcerpt(bodyExcerpt ?? createExcerpt(summary.title, terms[0] ?? ''));
    });
    return () => controller.abort();
  }, [search, summary, terms]);

  return (
    <Text variant="meta" color="onSurfaceMuted" numberOfLines={hasLargeText ? 2 : 1}>
      {excerpt?.before ?? NO_BREAK_SPACE}
      <Text variant="metaStrong" color="onWarningContainer" style={styles.highlight}>
        {excerpt?.match}
      </Text>
      {excerpt?.after}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  highlight: { backgroundColor: theme.colors.warningContainer },
}));
