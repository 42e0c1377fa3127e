export { NewSopScreen as default } from '@/features/sops/SopEditorScreens';
