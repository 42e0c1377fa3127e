export { WasteReportScreen as default } from '@/features/waste/report/WasteReportScreen';
