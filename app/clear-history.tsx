export { ClearHistorySheet as default } from '@/features/settings/ClearHistorySheet';
