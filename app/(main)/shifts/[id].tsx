export { ShiftDetailScreen as default } from '@/features/roster/detail/ShiftDetailScreen';
