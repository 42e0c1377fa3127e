export { VarianceScreen as default } from '@/features/inventory/counts/VarianceScreen';
