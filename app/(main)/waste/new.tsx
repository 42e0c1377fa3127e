export { LogWasteScreen as default } from '@/features/waste/LogWasteScreen';
