export { NoticeboardScreen as default } from '@/features/posts/NoticeboardScreen';
