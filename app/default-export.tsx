export { DefaultExportSheet as default } from '@/features/settings/DefaultExportSheet';
