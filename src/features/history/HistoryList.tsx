import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ContentColumn } from '@/design/Screen';
import { useTabBarClearance } from '@/design/TabBar';
import { useNow } from '@/features/upgrade/usePlan';
import { useMessages } from '@/i18n';
import type { ExtractionSummary } from '@/storage/fileFormats';
import { ExtractionCard, getDisplayTitle } from './ExtractionCard';
import { SearchExcerpt } from './search/SearchExcerpt';
import type { SearchResults } from './search/useHistorySearch';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteExtractions } from './useDeleteExtractions';

/** A new extraction or a new query shows the top of the list, not the row that was there before. */
const NO_SCROLL_ANCHOR = { disabled: true };

export function HistoryList({ results }: { results: SearchResults }): ReactElement {
  const { search, terms, matches } = results;
  const messages = useMessages();
  const now = useNow();
  const deleteExtractions = useDeleteExtractions();
  const bottomPadding = useTabBarClearance();

  function renderRow({ item: summary }: { item: ExtractionSummary }): ReactElement {
    const { id } = summary;
    const excerpt =
      terms.length > 0 ? (
        <SearchExcerpt key={id} search={search} summary={summary} terms={terms} />
      ) : undefined;
    return (
      <ContentColumn>
        <View style={styles.row}>
          <SwipeToDelete title={getDisplayTitle(summary, messages)} onDelete={() => deleteExtractions([id])}>
            {({ openConfirmation, isSwiped }) => (
              <ExtractionCard
                summary={summary}
                now={now}
                excerpt={excerpt}
                isDisabled={isSwiped}
                onDelete={openConfirmation}
              />
            )}
          </SwipeToDelete>
        </View>
      </ContentColumn>
    );
  }

  return (
    <FlashList
      data={matches}
      renderItem={renderRow}
      keyExtractor={(summary) => summary.id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ row: { paddingBottom: theme.spacing.sm } }));
