export { CountScreen as default } from '@/features/inventory/counts/CountScreen';
