export { OrderListScreen as default } from '@/features/inventory/orders/OrderListScreen';
