export { KioskScreen as default } from '@/features/kiosk/KioskScreen';
