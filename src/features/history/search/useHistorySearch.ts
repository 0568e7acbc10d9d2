import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { ExtractionSummary } from '@/storage/fileFormats';
import { useStorage } from '@/storage/storage';
import { HistorySearch } from './historySearch';
import { parseQuery } from './searchText';

/** How often a long search shows the matches that it has so far. */
const UPDATE_INTERVAL_MS = 200;

interface SearchProgress {
  terms: string[];
  ids: Set<string>;
  isComplete: boolean;
}

export interface SearchResults {
  search: HistorySearch;
  /** Empty when there is no query. */
  terms: string[];
  matches: ExtractionSummary[];
  isSearching: boolean;
}

/** Filters `summaries` by `query`. It searches again when the screen regains focus, since a body may be edited. */
export function useHistorySearch(summaries: ExtractionSummary[], query: string): SearchResults {
  const { extractions } = useStorage();
  const isFocused = useIsFocused();
  const search = useMemo(() => new HistorySearch(extractions), [extractions]);
  const terms = useMemo(() => parseQuery(query), [query]);
  const [progress, setProgress] = useState<SearchProgress | null>(null);

  useEffect(() => extractions.subscribeToChanges((id) => search.invalidate(id)), [extractions, search]);

  useEffect(() => {
    if (terms.length === 0 || !isFocused) return;
    const controller = new AbortController();
    const ids: string[] = [];
    const publish = (isComplete: boolean): void => setProgress({ terms, ids: new Set(ids), isComplete });
    const timer = setInterval(() => publish(false), UPDATE_INTERVAL_MS);

    void search
      .findMatches(summaries, terms, controller.signal, ({ id }) => ids.push(id))
      .then(() => {
        clearInterval(timer);
        if (!controller.signal.aborted) publish(true);
      });
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [search, summaries, terms, isFocused]);

  const matches = useMemo(
    () => (terms.length > 0 && progress ? summaries.filter(({ id }) => progress.ids.has(id)) : summaries),
    [summaries, terms, progress],
  );
  const isSearching = terms.length > 0 && !(progress?.terms === terms && progress.isComplete);
  return { search, terms, matches, isSearching };
}
