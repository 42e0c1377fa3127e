export { MyHoursScreen as default } from '@/features/timesheets/MyHoursScreen';
