export { ReceiveScreen as default } from '@/features/inventory/deliveries/ReceiveScreen';
