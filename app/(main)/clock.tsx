export { ClockScreen as default } from '@/features/time_clock/ClockScreen';
