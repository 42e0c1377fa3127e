export { CountsScreen as default } from '@/features/inventory/counts/CountsScreen';
