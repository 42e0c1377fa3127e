export { SopReadersScreen as default } from '@/features/sops/SopReadersScreen';
