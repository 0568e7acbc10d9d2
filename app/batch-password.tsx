export { BatchPasswordScreen as default } from '@/features/batch/BatchPasswordScreen';
