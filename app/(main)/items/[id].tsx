export { ItemScreen as default } from '@/features/inventory/catalogue/ItemScreen';
