export { AttentionScreen as default } from '@/features/dashboard/AttentionScreen';
