export { NewItemScreen as default } from '@/features/inventory/catalogue/NewItemScreen';
