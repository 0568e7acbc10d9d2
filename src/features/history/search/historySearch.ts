import type { ExtractionStore } from '@/storage/extractionStore';
import type { ExtractionSummary } from '@/storage/fileFormats';
import { createSerialQueue } from '@/storage/serialQueue';
import { createExcerpt, type Excerpt } from './excerpt';
import { foldDistinctWords, foldText, splitChunks, stripMarkers } from './searchText';

/** Half a frame. */
const TIME_SLICE_MS = 8;
/** Waiting for one file at a time would take as long as folding the text. */
const READ_AHEAD_COUNT = 8;

/** Searches titles and bodies in short time slices. Each body is read once, on the first search that needs it. */
export class HistorySearch {
  /** The distinct folded words of each chunk of each body, which take about half of the body's memory. */
  private readonly vocabularies = new Map<string, Promise<string>>();
  private readonly enqueue = createSerialQueue();
  private sliceStart = 0;

  constructor(private readonly extractions: Pick<ExtractionStore, 'readMarkdown'>) {}

  /** Call it when the extraction `id` changes. */
  invalidate(id: string): void {
    this.vocabularies.delete(id);
  }

  /** Calls `onMatch` for each of `summaries` that contains all `terms`, in order, until `signal` aborts. */
  async findMatches(
    summaries: ExtractionSummary[],
    terms: string[],
    signal: AbortSignal,
    onMatch: (summary: ExtractionSummary) => void,
  ): Promise<void> {
    for (const [index, summary] of summaries.entries()) {
      if (index % READ_AHEAD_COUNT === 0) {
        for (const { id } of summaries.slice(index, index + READ_AHEAD_COUNT)) void this.getVocabulary(id);
      }
      const title = foldText(summary.title);
      const missingTerms = terms.filter((term) => !title.includes(term));
      const vocabulary = missingTerms.length > 0 ? await this.getVocabulary(summary.id) : '';
      await this.yieldIfBusy();
      if (signal.aborted) return;
      if (missingTerms.every((term) => vocabulary.includes(term))) onMatch(summary);
    }
  }

  /** Prefers the whole phrase to a single term. Returns null when only the title matches. */
  async findExcerpt(id: string, terms: string[], signal: AbortSignal): Promise<Excerpt | null> {
    const markdown = await this.extractions.readMarkdown(id);
    for (const term of new Set([terms.join(' '), ...terms])) {
      for (const chunk of splitChunks(markdown)) {
        await this.yieldIfBusy();
        if (signal.aborted) return null;
        const excerpt = createExcerpt(stripMarkers(chunk), term);
        if (excerpt) return excerpt;
      }
    }
    return null;
  }

  private getVocabulary(id: string): Promise<string> {
    let vocabulary = this.vocabularies.get(id);
    if (!vocabulary) {
      const markdown = this.extractions.readMarkdown(id);
      // The reads overlap. The folding must not, or each body would take a time slice of its own.
      vocabulary = this.enqueue(async () => this.buildVocabulary(await markdown));
      this.vocabularies.set(id, vocabulary);
    }
    return vocabulary;
  }

  private async buildVocabulary(markdown: string): Promise<string> {
    const parts: string[] = [];
    for (const chunk of splitChunks(markdown)) {
      await this.yieldIfBusy();
      parts.push(foldDistinctWords(chunk));
    }
    return parts.join('');
  }

  private async yieldIfBusy(): Promise<void> {
    if (performance.now() - this.sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    this.sliceStart = performance.now();
  }
}
