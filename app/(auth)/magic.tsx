export { MagicLinkScreen as default } from '@/features/auth/MagicLinkScreen';
