export { WasteEntriesScreen as default } from '@/features/waste/report/WasteEntriesScreen';
