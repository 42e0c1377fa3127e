export { KioskSettingsScreen as default } from '@/features/kiosk/KioskSettingsScreen';
