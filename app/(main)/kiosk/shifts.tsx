export { KioskShiftsScreen as default } from '@/features/kiosk/KioskShiftsScreen';
