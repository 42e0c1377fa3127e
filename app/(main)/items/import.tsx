export { ImportScreen as default } from '@/features/inventory/importing/ImportScreen';
