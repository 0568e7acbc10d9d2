export { ProgressScreen as default } from '@/features/extract/progress/ProgressScreen';
