export { InboxScreen as default } from '@/features/notifications/InboxScreen';
