export { OnShiftScreen as default } from '@/features/dashboard/OnShiftScreen';
