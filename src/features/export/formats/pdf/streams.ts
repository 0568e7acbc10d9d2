import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

export type Dictionary = NonNullable<Parameters<PDFContext['stream']>[1]>;

const textEncoder = new TextEncoder();

/** Compresses at the fastest level, since compression dominates the export time without a JIT compiler. */
export function registerStream(
  context: PDFContext,
  content: string | Uint8Array,
  dictionary: Dictionary = {},
): PDFRef {
  const bytes = typeof content === 'string' ? textEncoder.encode(content) : content;
  const compressed = zlibSync(bytes, { level: 1, mem: 2 });
  return context.register(context.stream(compressed, { ...dictionary, Filter: 'FlateDecode' }));
}

/** Formats an operand to a thousandth, which is below what any device can show. */
export function formatNumber(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}
