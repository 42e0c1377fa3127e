export { StockScreen as default } from '@/features/inventory/StockScreen';
