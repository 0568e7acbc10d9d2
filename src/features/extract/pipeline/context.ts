import type { SourceType } from '@/domain/model';
import type { DocumentEngine } from '@/services/documentEngine';
import type { DocumentResult, PageQuality } from '@/services/generated/engineProtocol';
import type { PipelineOptions, PipelineResult, PipelineServices } from './types';

/** What the steps of one run share. */
export interface PipelineContext extends PipelineServices, PipelineOptions {
  engine: DocumentEngine;
}

/** By page index. Text pages have no entry. */
export type PageQualities = Map<number, PageQuality>;

export function createResult(
  sourceType: SourceType,
  { title, markdown, pages, damagedPageIndexes }: DocumentResult,
  originalUris: string[] = [],
  qualities: PageQualities = new Map(),
): PipelineResult {
  return {
    sourceType,
    title,
    markdown,
    pages: pages.map(({ method, charCount }, index) => ({
      index,
      method,
      charCount,
      ...(qualities.get(index) ?? { confidence: null, doubtfulWords: [] }),
      ...(damagedPageIndexes.includes(index) && { isDamaged: true }),
    })),
    originalUris,
  };
}
