import { z } from 'zod';
import {
  batchSchema,
  exportRecordSchema,
  extractionSchema,
  pageResultSchema,
  tableSchema,
} from '@/domain/model';

export const FORMAT_VERSION = 1;

const versionSchema = z.literal(FORMAT_VERSION);

export const extractionFileSchema = z.object({
  version: versionSchema,
  extraction: extractionSchema,
  pages: z.array(pageResultSchema),
  tables: z.array(tableSchema),
  exportRecords: z.array(exportRecordSchema),
});

/** The body alone. Validating the tables of a large file would take most of the time to read it. */
export const bodyFileSchema = z.object({
  version: versionSchema,
  extraction: extractionSchema.pick({ markdown: true }),
});

/** What a History row shows. Parsing an `Extraction` with it drops the other fields. */
export const summarySchema = extractionSchema.pick({
  id: true,
  title: true,
  sourceType: true,
  sourceName: true,
  pageCount: true,
  createdAt: true,
  lastExportFormat: true,
});

export const indexFileSchema = z.object({ version: versionSchema, summaries: z.array(summarySchema) });

const batchItemSchema = extractionSchema.pick({ id: true, sourceName: true, status: true, errorCode: true });

export const batchFileSchema = z.object({
  version: versionSchema,
  batch: batchSchema,
  items: z.array(batchItemSchema),
});

export type ExtractionFile = z.infer<typeof extractionFileSchema>;
export type ExtractionSummary = z.infer<typeof summarySchema>;
export type BatchFile = z.infer<typeof batchFileSchema>;
