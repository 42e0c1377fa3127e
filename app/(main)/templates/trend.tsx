export { TrendScreen as default } from '@/features/checklists/history/TrendScreen';
