export { PhotoAccessScreen as default } from '@/features/permissions/PhotoAccessScreen';
