export { ArchivedItemsScreen as default } from '@/features/inventory/catalogue/ArchivedItemsScreen';
