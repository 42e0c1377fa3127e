export { EditSopScreen as default } from '@/features/sops/SopEditorScreens';
