export { SopVersionsScreen as default } from '@/features/sops/SopVersionsScreen';
