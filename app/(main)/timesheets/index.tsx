export { TimesheetsScreen as default } from '@/features/timesheets/TimesheetsScreen';
