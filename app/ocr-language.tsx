export { OcrLanguageSheet as default } from '@/features/settings/OcrLanguageSheet';
