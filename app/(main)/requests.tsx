export { RequestsScreen as default } from '@/features/approvals/RequestsScreen';
