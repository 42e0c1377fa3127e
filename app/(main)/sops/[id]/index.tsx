export { SopReaderScreen as default } from '@/features/sops/SopReaderScreen';
