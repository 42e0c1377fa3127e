export { PostScreen as default } from '@/features/posts/PostScreen';
