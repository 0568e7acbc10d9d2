import { router } from 'expo-router';
import { FilesIcon } from 'phosphor-react-native/src/icons/Files';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { ScrollingEmptyState } from '@/design/EmptyState';
import { PinnedRegion } from '@/design/fontScale';
import { Icon } from '@/design/Icon';
import { IconButton } from '@/design/IconButton';
import { ContentColumn, Screen } from '@/design/Screen';
import { ScreenTitle } from '@/design/ScreenTitle';
import { SectionLabel } from '@/design/SectionLabel';
import { useTabBarClearance } from '@/design/TabBar';
import { TextField } from '@/design/TextField';
import { useMessages } from '@/i18n';
import type { ExtractionSummary } from '@/storage/fileFormats';
import { useStorage } from '@/storage/storage';
import { DamagedItemsNotice } from './DamagedItemsNotice';
import { HistoryList } from './HistoryList';
import { useHistorySearch } from './search/useHistorySearch';

function SearchableHistory({ summaries }: { summaries: ExtractionSummary[] }): ReactElement {
  const messages = useMessages().history;
  const bottomPadding = useTabBarClearance();
  const [query, setQuery] = useState('');
  const results = useHistorySearch(summaries, query);
  const { terms, matches, isSearching } = results;
  const hasNoResults = matches.length === 0 && !isSearching;
  const clearQuery = (): void => setQuery('');

  return (
    <>
      <PinnedRegion>
        <ContentColumn>
          <View style={styles.searchField}>
            <TextField
              label={messages.search}
              placeholder={messages.search}
              isLabelHidden
              isOnBackground
              value={query}
              onChangeText={setQuery}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              leading={<Icon glyph={MagnifyingGlassIcon} size={20} color="onSurfaceMuted" />}
              trailing={
                query === '' ? undefined : (
                  <IconButton
                    glyph={XCircleIcon}
                    color="onSurfaceMuted"
                    label={messages.clearSearch}
                    onPress={clearQuery}
                  />
                )
              }
            />
          </View>
          {terms.length > 0 && !hasNoResults && (
            <View aria-live="polite">
              <SectionLabel label={isSearching ? messages.searching : messages.resultCount(matches.length)} />
            </View>
          )}
        </ContentColumn>
      </PinnedRegion>
      {hasNoResults ? (
        <ScrollingEmptyState
          icon={MagnifyingGlassIcon}
          tone="plain"
          title={messages.noResultsTitle}
          message={messages.noResultsMessage(query.trim())}
          action={{ label: messages.showAll, onPress: clearQuery }}
          bottomPadding={bottomPadding}
        />
      ) : (
        <HistoryList results={results} />
      )}
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const messages = useMessages();
  const bottomPadding = useTabBarClearance();
  const { summaries, damagedIds } = useStore(useStorage().extractions.list);

  return (
    <Screen>
      <ContentColumn>
        <ScreenTitle title={messages.tabs.history} />
        {damagedIds.length > 0 && (
          <PinnedRegion>
            <DamagedItemsNotice ids={damagedIds} />
          </PinnedRegion>
        )}
      </ContentColumn>
      {summaries.length > 0 ? (
        <SearchableHistory summaries={summaries} />
      ) : (
        <ScrollingEmptyState
          icon={FilesIcon}
          title={messages.history.emptyTitle}
          message={messages.history.emptyMessage}
          action={{ label: messages.history.emptyAction, onPress: () => router.navigate('/') }}
          bottomPadding={bottomPadding}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  searchField: { marginTop: theme.spacing.sm, marginBottom: theme.spacing.lg },
}));
