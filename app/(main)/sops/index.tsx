export { SopLibraryScreen as default } from '@/features/sops/SopLibraryScreen';
