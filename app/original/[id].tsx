export { OriginalScreen as default } from '@/features/original/OriginalScreen';
