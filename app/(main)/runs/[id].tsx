export { RunScreen as default } from '@/features/checklists/run/RunScreen';
