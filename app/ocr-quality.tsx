export { OcrQualitySheet as default } from '@/features/settings/OcrQualitySheet';
