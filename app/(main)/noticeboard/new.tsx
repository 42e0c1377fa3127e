export { NewPostScreen as default } from '@/features/posts/NewPostScreen';
