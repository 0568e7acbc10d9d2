import { EXPORT_FORMATS, type Entitlement, type ExportFormat, type OcrDpi, type Settings } from './model';

/** What a user may do. This module alone decides what Pro unlocks. */
export interface Plan {
  isPro: boolean;
  /** Null when extractions are unlimited. */
  dailyLimit: number | null;
  exportFormats: readonly ExportFormat[];
  allowsBatch: boolean;
  maxOcrDpi: OcrDpi;
  hasPdfWatermark: boolean;
}

export const FREE_DAILY_LIMIT = 5;

export const FREE_PLAN: Plan = {
  isPro: false,
  dailyLimit: FREE_DAILY_LIMIT,
  exportFormats: ['pdf', 'txt'],
  allowsBatch: false,
  maxOcrDpi: 150,
  hasPdfWatermark: true,
};

export const PRO_PLAN: Plan = {
  isPro: true,
  dailyLimit: null,
  exportFormats: EXPORT_FORMATS,
  allowsBatch: true,
  maxOcrDpi: 300,
  hasPdfWatermark: false,
};

export function getPlan(entitlement: Entitlement | null, now: Date): Plan {
  if (!entitlement?.isPro) return FREE_PLAN;
  return entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now ? PRO_PLAN : FREE_PLAN;
}

export function getOcrDpi(plan: Plan, settings: Settings): OcrDpi {
  return settings.ocrDpi > plan.maxOcrDpi ? plan.maxOcrDpi : settings.ocrDpi;
}

export function getDefaultExportFormat(plan: Plan, settings: Settings): ExportFormat {
  return plan.exportFormats.includes(settings.defaultExport) ? settings.defaultExport : 'pdf';
}
