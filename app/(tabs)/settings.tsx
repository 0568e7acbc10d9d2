export { Screen as default } from '@/design/Screen';
