import type { Extraction } from '@/domain/model';

export function buildExtraction(fields: Partial<Extraction> = {}): Extraction {
  return {
    id: 'first',
    title: 'Lease',
    sourceType: 'pdf',
    sourceName: 'Lease.pdf',
    sourceUrl: null,
    markdown: 'The deposit is returned within 30 days.\n',
    pageCount: 1,
    ocrPageCount: 0,
    ocrDpi: null,
    status: 'done',
    errorCode: null,
    createdAt: '2027-01-05T10:00:00.000Z',
    updatedAt: '2027-01-05T10:00:00.000Z',
    lastExportFormat: null,
    batchId: null,
    ...fields,
  };
}
