import { z } from 'zod';

export const EXPORT_FORMATS = ['pdf', 'txt', 'docx', 'xlsx', 'md', 'jpg'] as const;

const timestampSchema = z.iso.datetime();
const countSchema = z.int().nonnegative();
const exportFormatSchema = z.enum(EXPORT_FORMATS);
const ocrDpiSchema = z.literal([150, 300]);

export const extractionSchema = z.object({
  id: z.string(),
  title: z.string(),
  sourceType: z.enum(['pdf', 'office', 'image', 'camera', 'url']),
  sourceName: z.string(),
  sourceUrl: z.string().nullable(),
  markdown: z.string(),
  pageCount: countSchema,
  ocrPageCount: countSchema,
  ocrDpi: ocrDpiSchema.nullable(),
  status: z.enum(['running', 'done', 'failed', 'cancelled']),
  errorCode: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastExportFormat: exportFormatSchema.nullable(),
  batchId: z.string().nullable(),
});

/** A word that OCR is unsure of. The box is in fractions of the page image, from its top-left corner. */
const doubtfulWordSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});

export const pageResultSchema = z.object({
  extractionId: z.string(),
  index: countSchema,
  method: z.enum(['text', 'ocr']),
  charCount: countSchema,
  confidence: z.number().min(0).max(1).nullable(),
  doubtfulWords: z.array(doubtfulWordSchema),
  /** Set where the file is damaged, so that a part of the page's text may be missing or wrong. */
  isDamaged: z.boolean().optional(),
});

export const tableSchema = z.object({
  extractionId: z.string(),
  index: countSchema,
  rows: z.array(z.array(z.string())),
});

export const exportRecordSchema = z.object({
  id: z.string(),
  extractionId: z.string(),
  format: exportFormatSchema,
  fileName: z.string(),
  watermarked: z.boolean(),
  createdAt: timestampSchema,
});

export const batchSchema = z.object({
  id: z.string(),
  itemIds: z.array(z.string()),
  state: z.enum(['running', 'finished', 'cancelled']),
  createdAt: timestampSchema,
});

export const dailyUsageSchema = z.object({ localDate: z.iso.date(), count: countSchema });

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: timestampSchema.nullable(),
  lastVerifiedAt: timestampSchema,
});

export const settingsSchema = z.object({
  ocrDpi: ocrDpiSchema,
  defaultExport: exportFormatSchema,
  editorMode: z.enum(['markdown', 'rich']),
  /** A BCP 47 tag that the recognizer supports, or null for automatic detection. */
  ocrLanguage: z.string().nullable(),
  keepsOriginals: z.boolean(),
});

export type Extraction = z.infer<typeof extractionSchema>;
export type DoubtfulWord = z.infer<typeof doubtfulWordSchema>;
export type PageResult = z.infer<typeof pageResultSchema>;
export type Table = z.infer<typeof tableSchema>;
export type ExportRecord = z.infer<typeof exportRecordSchema>;
export type Batch = z.infer<typeof batchSchema>;
export type DailyUsage = z.infer<typeof dailyUsageSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type ExportFormat = z.infer<typeof exportFormatSchema>;
export type OcrDpi = z.infer<typeof ocrDpiSchema>;
export type SourceType = Extraction['sourceType'];
export type PageMethod = PageResult['method'];
export type EditorMode = Settings['editorMode'];

export const DEFAULT_SETTINGS: Settings = {
  ocrDpi: 150,
  defaultExport: 'pdf',
  editorMode: 'markdown',
  ocrLanguage: null,
  keepsOriginals: true,
};
