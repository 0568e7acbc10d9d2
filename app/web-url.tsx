export { WebUrlSheet as default } from '@/features/extract/webUrl/WebUrlSheet';
