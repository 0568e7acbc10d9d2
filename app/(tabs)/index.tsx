export { HomeScreen as default } from '@/features/extract/home/HomeScreen';
