import { DEFAULT_SETTINGS } from './model';
import { FREE_PLAN, getDefaultExportFormat, getOcrDpi, getPlan, PRO_PLAN } from './plan';

const ENTITLEMENT = {
  isPro: true,
  productId: 'pro',
  expiresAt: '2027-02-01T00:00:00.000Z',
  lastVerifiedAt: '2027-01-01T00:00:00.000Z',
};

test('a user without an entitlement is free', () => {
  expect(getPlan(null, new Date())).toBe(FREE_PLAN);
});

test('a stored entitlement holds until it expires', () => {
  expect(getPlan(ENTITLEMENT, new Date('2027-01-31T23:59:59Z'))).toBe(PRO_PLAN);
});

test('Pro lapses when the entitlement expires', () => {
  expect(getPlan(ENTITLEMENT, new Date(ENTITLEMENT.expiresAt))).toBe(FREE_PLAN);
});

test('high OCR quality applies with Pro', () => {
  expect(getOcrDpi(PRO_PLAN, { ...DEFAULT_SETTINGS, ocrDpi: 300 })).toBe(300);
});

test('OCR falls back to 150 DPI without Pro', () => {
  expect(getOcrDpi(FREE_PLAN, { ...DEFAULT_SETTINGS, ocrDpi: 300 })).toBe(150);
});

test('a locked default export format falls back to PDF', () => {
  expect(getDefaultExportFormat(FREE_PLAN, { ...DEFAULT_SETTINGS, defaultExport: 'docx' })).toBe('pdf');
});
